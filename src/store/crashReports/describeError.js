import { scrubMessage, scrubStack } from './scrubbing'

// A stack trace starts with the message, whose lines could otherwise be mistaken for frames.
function removeMessageLines({ stack, message }) {
  const messageLineCount = message.split('\n').length
  return stack.split('\n').slice(messageLineCount).join('\n')
}

/** Returns the scrubbed `{ name, message, stack }` of any thrown value. */
export function describeError(error, privateTexts) {
  if (typeof error?.message !== 'string') {
    return { name: 'NonError', message: `thrown value of type ${typeof error}`, stack: '' }
  }
  return {
    name: scrubMessage(String(error.name ?? 'Error'), privateTexts),
    message: scrubMessage(error.message, privateTexts),
    stack: typeof error.stack === 'string' ? scrubStack(removeMessageLines(error)) : ''
  }
}

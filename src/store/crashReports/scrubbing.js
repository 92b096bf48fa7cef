const REDACTION = '[…]'
const MAX_ERROR_MESSAGE_LENGTH = 500
const MAX_FRAME_COUNT = 40
const MAX_FRAME_LENGTH = 120
const MIN_PRIVATE_TEXT_LENGTH = 3

// A closing delimiter is optional, because truncation can remove it.
const DATA_PATTERNS = [
  /\S+>\S+:.*/g, // a TNC2 packet
  /[{].*/g, // JSON
  /["“`].*/g, // a string value, which can itself contain quotes
  /(?<![Pp]roperty |\w)'.*/g, // a single-quoted value, except the property name in an engine error
  /(?<=\breceived:? ).*/g, // the offending value of a validation error
  /\S*\d\S*/g // any word with a digit: a callsign, passcode, coordinate, address or token
]

const STACK_FRAME_PATTERN = /^\s+at /
// On iOS the bundle's directory contains an identifier of the installation.
const DIRECTORY_PATTERN = /[^\s(]*\//g

/** Removes each of `privateTexts` from an error message, then everything that has the shape of data. */
export function scrubMessage(message, privateTexts) {
  const longestFirst = privateTexts
    .filter(text => text.length >= MIN_PRIVATE_TEXT_LENGTH)
    .sort((first, second) => second.length - first.length)

  let scrubbedMessage = message
  for (const text of longestFirst) scrubbedMessage = scrubbedMessage.replaceAll(text, REDACTION)
  scrubbedMessage = scrubbedMessage.slice(0, MAX_ERROR_MESSAGE_LENGTH).replace(/\s+/g, ' ')
  for (const pattern of DATA_PATTERNS) scrubbedMessage = scrubbedMessage.replace(pattern, REDACTION)
  return scrubbedMessage
}

/** Reduces a stack trace to its frames: function name, file name, line and column. */
export function scrubStack(stack) {
  return stack
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map(line => line.trim().replace(DIRECTORY_PATTERN, '').slice(0, MAX_FRAME_LENGTH))
    .join('\n')
}

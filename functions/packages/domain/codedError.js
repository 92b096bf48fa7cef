/** Returns an Error whose `code` callers branch on. `options` are those of the Error constructor. */
export function createCodedError(code, message, options) {
  return Object.assign(new Error(message, options), { code })
}

// APRS-IS allows more than AX.25: nine characters, lower case, letter SSIDs, and IPv6 addresses in the path.
const HEADER_PATTERN = /^[A-Za-z0-9][A-Za-z0-9-]{0,8}>[A-Za-z0-9-]{1,9}(?:,[A-Za-z0-9-]{1,32}\*?)*:/

/** Splits a TNC2 line into `{ source, destination, path, payload }`. Returns null when the header is invalid. */
export function parseHeader(line) {
  if (!HEADER_PATTERN.test(line)) return null

  const sourceEndIndex = line.indexOf('>')
  const headerEndIndex = line.indexOf(':')
  const path = line.slice(sourceEndIndex + 1, headerEndIndex).split(',')
  const destination = path.shift()
  return { source: line.slice(0, sourceEndIndex), destination, path, payload: line.slice(headerEndIndex + 1) }
}

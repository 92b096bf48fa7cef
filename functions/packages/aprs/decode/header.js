// APRS-IS allows more than AX.25: nine characters, lower case, letter SSIDs, and IPv6 addresses in the path.
const HEADER_PATTERN = /^[A-Za-z0-9][A-Za-z0-9-]*>[A-Za-z0-9-]+(?:,[A-Za-z0-9-]+\*?)*:/
const MAX_ADDRESS_LENGTH = 9

/** Splits a TNC2 line into `{ source, destination, path, payload }`. Returns null when the header is invalid. */
export function parseHeader(line) {
  if (!HEADER_PATTERN.test(line)) return null

  const source = line.slice(0, line.indexOf('>'))
  const headerEndIndex = line.indexOf(':')
  const path = line.slice(source.length + 1, headerEndIndex).split(',')
  const destination = path.shift()
  if (source.length > MAX_ADDRESS_LENGTH || destination.length > MAX_ADDRESS_LENGTH) return null
  return { source, destination, path, payload: line.slice(headerEndIndex + 1) }
}

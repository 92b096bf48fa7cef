// APRS-IS allows more than AX.25: nine characters, lower case, letter SSIDs, and IPv6 addresses in the path.
const HEADER_PATTERN = /^([A-Za-z0-9][A-Za-z0-9-]*)>([A-Za-z0-9-]+)((?:,[A-Za-z0-9-]+\*?)*):/
const MAX_ADDRESS_LENGTH = 9

/** Splits a TNC2 line into `{ source, destination, path, payload }`. Returns null when the header is invalid. */
export function parseHeader(line) {
  const match = HEADER_PATTERN.exec(line)
  if (!match) return null

  const source = match[1]
  const destination = match[2]
  if (source.length > MAX_ADDRESS_LENGTH || destination.length > MAX_ADDRESS_LENGTH) return null
  const path = match[3] === '' ? [] : match[3].slice(1).split(',')
  return { source, destination, path, payload: line.slice(match[0].length) }
}

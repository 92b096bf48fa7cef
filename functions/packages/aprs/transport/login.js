import { assertMatch, assertStationId } from '../encode/fields.js'

const SOFTWARE_NAME_AND_VERSION = 'Widepath 1.0'
const RECEIVE_ONLY_PASSCODE = -1
const PASSCODE_PATTERN = /^(-1|\d{1,5})$/
const FILTER_PATTERN = /^[ -~]+$/
const LOGIN_RESPONSE_PATTERN = /^# logresp (\S+) (verified|unverified)\b(?:,? server ([^\s,]+))?/

/** Returns the APRS-IS login line without a line ending. Without `passcode` the login is receive-only. */
export function encodeLogin({ stationId, passcode, filter }) {
  assertStationId('stationId', stationId)
  const passcodeField = String(passcode ?? RECEIVE_ONLY_PASSCODE)
  // The message omits the received value because errors are logged.
  if (!PASSCODE_PATTERN.test(passcodeField)) throw new RangeError('passcode must be -1 or have 1 to 5 digits')

  const login = `user ${stationId} pass ${passcodeField} vers ${SOFTWARE_NAME_AND_VERSION}`
  if (!filter) return login
  assertMatch('filter', filter, FILTER_PATTERN)
  return `${login} filter ${filter}`
}

/** Returns `{ stationId, isVerified, serverName }` for a `# logresp` line, and null for any other line. */
export function parseLoginResponse(line) {
  const match = LOGIN_RESPONSE_PATTERN.exec(line)
  if (!match) return null
  const [, stationId, status, serverName = null] = match
  return { stationId, isVerified: status === 'verified', serverName }
}

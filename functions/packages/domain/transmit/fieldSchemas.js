// Each schema normalizes typed text. Its issue messages are error codes, which the app translates.
import {
  findForbiddenCharacter,
  MAX_MESSAGE_LENGTH,
  MAX_PAYLOAD_BYTES,
  MAX_SSID,
  normalizeCallsign,
  normalizeStationId
} from '@widepath/aprs'
import * as v from 'valibot'

export { MAX_MESSAGE_LENGTH }
export const MAX_COMMENT_LENGTH = 43

const MAX_MESSAGE_BYTE_COUNT = MAX_PAYLOAD_BYTES - ':ADDRESSEE:{99999'.length
const CALLSIGN_PATTERN = /^(?=.*\d)[A-Z\d]{3,6}$/
const ADDRESSEE_PATTERN = /^[A-Z\d][A-Z\d-]{0,8}$/
// APRS-IS accepts a login with this placeholder and then drops its packets silently.
const PLACEHOLDER_CALLSIGN = 'N0CALL'

export function countCodePoints(text) {
  return Array.from(text).length
}

/** Converts typed digits, full-width ones included, to an integer. Any other text gives NaN. */
function parseDigits(value) {
  const text = String(value).normalize('NFKC').trim()
  return /^\d+$/.test(text) ? Number(text) : NaN
}

const PACKET_TEXT_SCHEMA = v.pipe(
  v.string(),
  v.trim(),
  v.check(text => !findForbiddenCharacter(text), 'forbiddenCharacter')
)

export const CALLSIGN_SCHEMA = v.pipe(
  v.string('callsignRequired'),
  v.transform(normalizeCallsign),
  v.nonEmpty('callsignRequired'),
  v.excludes('-', 'callsignHasSsid'),
  v.regex(CALLSIGN_PATTERN, 'callsignInvalid'),
  v.notValue(PLACEHOLDER_CALLSIGN, 'callsignPlaceholder')
)

export const SSID_SCHEMA = v.pipe(
  v.unknown(),
  v.transform(parseDigits),
  v.integer('ssidInvalid'),
  v.maxValue(MAX_SSID, 'ssidInvalid')
)

/** Checks the format only. `isPasscodeValid` compares a passcode with its callsign. */
export const PASSCODE_SCHEMA = v.pipe(v.unknown(), v.transform(parseDigits), v.safeInteger('passcodeNotNumeric'))

export const COMMENT_SCHEMA = v.pipe(
  PACKET_TEXT_SCHEMA,
  v.check(text => countCodePoints(text) <= MAX_COMMENT_LENGTH, 'commentTooLong')
)

export const MESSAGE_TEXT_SCHEMA = v.pipe(
  PACKET_TEXT_SCHEMA,
  v.nonEmpty('messageRequired'),
  v.check(text => countCodePoints(text) <= MAX_MESSAGE_LENGTH, 'messageTooLong'),
  v.maxBytes(MAX_MESSAGE_BYTE_COUNT, 'messageTooManyBytes')
)

export const ADDRESSEE_SCHEMA = v.pipe(
  v.string('addresseeRequired'),
  v.transform(text => normalizeStationId(normalizeCallsign(text))),
  v.nonEmpty('addresseeRequired'),
  v.regex(ADDRESSEE_PATTERN, 'addresseeInvalid')
)

/** Returns the code of the first rule of `schema` that `value` breaks, or null. */
export function getValidationError(schema, value) {
  const { issues } = v.safeParse(schema, value, { abortEarly: true })
  return issues ? issues[0].message : null
}

import { normalizeCallsign } from '@widepath/aprs'
import { CALLSIGN_SCHEMA, COMMENT_SCHEMA, PASSCODE_SCHEMA, SSID_SCHEMA } from '@widepath/domain'
import * as v from 'valibot'

import { normalizeTypedText } from '../../ui/forms/normalizeTypedText'

/** Splits text such as `q1abc-7`. `ssid` is null without a suffix, and NaN for a suffix that is no SSID. */
export function parseTypedCallsign(text) {
  const [callsignText, ...suffixes] = normalizeCallsign(normalizeTypedText(text)).split('-')
  const callsign = callsignText.trim()
  if (suffixes.length === 0) return { callsign, ssid: null }

  const { success, output } = v.safeParse(SSID_SCHEMA, suffixes.join('-'))
  return { callsign, ssid: success ? output : NaN }
}

// The form copies a typed SSID into the `ssid` field, so here it is only checked and removed.
const TYPED_CALLSIGN_SCHEMA = v.pipe(
  v.string(),
  v.transform(parseTypedCallsign),
  v.check(({ ssid }) => !Number.isNaN(ssid), 'ssidInvalid'),
  v.transform(({ callsign }) => callsign),
  CALLSIGN_SCHEMA
)

const OPTIONAL_PASSCODE_SCHEMA = v.pipe(
  v.string(),
  v.transform(text => text.trim() || null),
  v.nullable(PASSCODE_SCHEMA)
)

export const IDENTITY_SCHEMA = v.object({
  callsign: TYPED_CALLSIGN_SCHEMA,
  ssid: SSID_SCHEMA,
  passcode: OPTIONAL_PASSCODE_SCHEMA,
  licenseConfirmed: v.boolean(),
  symbolTable: v.string(),
  symbolCode: v.string(),
  comment: COMMENT_SCHEMA
})

export function buildFormValues({ callsign, ssid, passcode, licenseConfirmed, symbolTable, symbolCode, comment }) {
  return {
    callsign: callsign ?? '',
    ssid,
    passcode: String(passcode ?? ''),
    licenseConfirmed,
    symbolTable,
    symbolCode,
    comment
  }
}

/** Returns the parsed values of the fields `names`, or null while one of them is invalid. */
export function parseFields(formValues, names) {
  const { success, output } = v.safeParse(v.pick(IDENTITY_SCHEMA, names), formValues)
  return success ? output : null
}

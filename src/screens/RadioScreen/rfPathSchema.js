import { MAX_DIGIPEATER_COUNT, normalizeStationId } from '@widepath/aprs'
import * as v from 'valibot'

import { normalizeTypedText } from '../../ui/forms/normalizeTypedText'

// The limits of an AX.25 address field.
const DIGIPEATER_PATTERN = /^[A-Z0-9]{1,6}(-([1-9]|1[0-5]))?$/

const SEPARATOR_PATTERN = /[\s,;、]+/

function splitPath(text) {
  return normalizeTypedText(text)
    .replace(/^via\s+/i, '')
    .replace(/\s*-\s*/g, '-')
    .replace(/\bwide\s+(?=\d)/gi, 'WIDE')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .map(normalizeStationId)
}

const areDigipeatersValid = path => path.every(digipeater => DIGIPEATER_PATTERN.test(digipeater))

/** Turns the form's `{ path }` text into an array of digipeaters. Empty text is the direct path. */
export const RF_PATH_SCHEMA = v.object({
  path: v.pipe(
    v.string(),
    v.transform(splitPath),
    v.maxLength(MAX_DIGIPEATER_COUNT, 'tooManyDigipeaters'),
    v.check(areDigipeatersValid, 'digipeaterInvalid')
  )
})

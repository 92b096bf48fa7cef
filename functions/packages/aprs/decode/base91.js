export const BASE91_RADIX = 91
const ZERO_CHARACTER_CODE = '!'.charCodeAt(0)

/** Reads `digitCount` base-91 digits (`!` to `{`) of `text` from `startIndex`, most significant first. */
export function readBase91(text, startIndex, digitCount) {
  let value = 0
  for (let index = startIndex; index < startIndex + digitCount; index++) {
    value = value * BASE91_RADIX + text.charCodeAt(index) - ZERO_CHARACTER_CODE
  }
  return value
}

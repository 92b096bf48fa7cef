const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/

/**
 * Parses a typed number: spaces, full-width digits and a decimal comma are accepted.
 * Returns NaN for anything else, and for text such as `1,800`, whose separator is ambiguous.
 */
export function parseDecimal(text) {
  const compactText = text.normalize('NFKC').replace(/\s/g, '')
  if (!DECIMAL_PATTERN.test(compactText) || THOUSANDS_PATTERN.test(compactText)) return NaN
  return Number(compactText.replace(',', '.'))
}

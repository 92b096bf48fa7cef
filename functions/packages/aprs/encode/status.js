import { assertText } from './fields.js'

export function encodeStatus({ text }) {
  assertText('text', text)
  return `>${text}`
}

import { encodeStatus } from './status.js'

describe('encodeStatus', () => {
  it('prefixes the status identifier', () => {
    expect(encodeStatus({ text: 'On the summit' })).toBe('>On the summit')
  })

  it('rejects a line break', () => {
    expect(() => encodeStatus({ text: 'a\nb' })).toThrow(RangeError)
  })
})

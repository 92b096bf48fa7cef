import { findForbiddenCharacter, formatInteger } from './fields.js'

describe('findForbiddenCharacter', () => {
  it.each(['{', '|', '~', '\r', '\n', '\0', '\x7f', '\x85', '\u2028', '\ud83d'])('finds %j', character => {
    expect(findForbiddenCharacter(`a${character}b`)).toBe(character)
  })

  it('accepts any script and emoji', () => {
    expect(findForbiddenCharacter('Grüße, привет, 山頂 👩‍🚀}')).toBeNull()
  })
})

describe('formatInteger', () => {
  it.each([
    [4.5, '005'],
    [-4, '-04'],
    [-0.4, '000'],
    [1e21, '999'],
    [-100, '-99']
  ])('writes %d in three characters as %s', (value, expected) => {
    expect(formatInteger(value, 3)).toBe(expected)
  })
})

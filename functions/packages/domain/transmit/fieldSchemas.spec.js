import * as v from 'valibot'

import {
  ADDRESSEE_SCHEMA,
  CALLSIGN_SCHEMA,
  COMMENT_SCHEMA,
  getValidationError,
  MESSAGE_TEXT_SCHEMA,
  PASSCODE_SCHEMA,
  SSID_SCHEMA
} from './fieldSchemas.js'

describe('CALLSIGN_SCHEMA', () => {
  it.each([
    [' q1abc ', 'Q1ABC'],
    ['Q1A', 'Q1A'],
    ['Q1ABCD', 'Q1ABCD'],
    ['q1ıab', 'Q1IAB'],
    ['Q1İAB', 'Q1IAB'],
    ['Ｑ１ＡＢＣ', 'Q1ABC']
  ])('parses %j as %s', (text, expected) => {
    expect(v.parse(CALLSIGN_SCHEMA, text)).toBe(expected)
  })

  it.each([
    [null, 'callsignRequired'],
    ['  ', 'callsignRequired'],
    ['Q1', 'callsignInvalid'],
    ['Q1ABCDE', 'callsignInvalid'],
    ['QABC', 'callsignInvalid'],
    ['Q1\nAB', 'callsignInvalid'],
    ['Q1ABC-7', 'callsignHasSsid'],
    ['n0call', 'callsignPlaceholder']
  ])('refuses %j with %s', (text, expected) => {
    expect(getValidationError(CALLSIGN_SCHEMA, text)).toBe(expected)
  })
})

describe('SSID_SCHEMA', () => {
  it.each([
    [0, 0],
    [' 15', 15],
    ['７', 7]
  ])('parses %j as %i', (value, expected) => {
    expect(v.parse(SSID_SCHEMA, value)).toBe(expected)
  })

  it.each([16, -1, 1.5, '', 'A', null])('refuses %j', value => {
    expect(getValidationError(SSID_SCHEMA, value)).toBe('ssidInvalid')
  })
})

describe('PASSCODE_SCHEMA', () => {
  it('parses full-width digits', () => {
    expect(v.parse(PASSCODE_SCHEMA, ' １０６４２')).toBe(10642)
  })

  it('refuses letters', () => {
    expect(getValidationError(PASSCODE_SCHEMA, '1e3')).toBe('passcodeNotNumeric')
  })
})

describe('MESSAGE_TEXT_SCHEMA', () => {
  it.each([
    ['67 letters', 'a'.repeat(67)],
    ['67 three-byte characters', '山'.repeat(67)],
    ['67 code points in 77 UTF-16 units', '📻'.repeat(10) + 'a'.repeat(57)],
    ['239 bytes', `${'📻'.repeat(59)}abc`]
  ])('accepts %s', (_description, text) => {
    expect(getValidationError(MESSAGE_TEXT_SCHEMA, text)).toBeNull()
  })

  it.each([
    ['spaces only', '  ', 'messageRequired'],
    ['68 letters', 'a'.repeat(68), 'messageTooLong'],
    ['240 bytes', '📻'.repeat(60), 'messageTooManyBytes']
  ])('refuses %s', (_description, text, expected) => {
    expect(getValidationError(MESSAGE_TEXT_SCHEMA, text)).toBe(expected)
  })

  it.each(['{', '|', '~', '\r', '\n', '\0'])('refuses the character %j', character => {
    expect(getValidationError(MESSAGE_TEXT_SCHEMA, `a${character}b`)).toBe('forbiddenCharacter')
  })
})

describe('COMMENT_SCHEMA', () => {
  it.each([0, 43])('accepts %i characters', length => {
    expect(getValidationError(COMMENT_SCHEMA, 'a'.repeat(length))).toBeNull()
  })

  it('refuses 44 characters', () => {
    expect(getValidationError(COMMENT_SCHEMA, 'a'.repeat(44))).toBe('commentTooLong')
  })
})

describe('ADDRESSEE_SCHEMA', () => {
  it.each([
    [' wxbot', 'WXBOT'],
    ['Q1ABC-0', 'Q1ABC'],
    ['QK2FABC', 'QK2FABC'],
    ['q2def-gw', 'Q2DEF-GW']
  ])('parses %j as %s', (text, expected) => {
    expect(v.parse(ADDRESSEE_SCHEMA, text)).toBe(expected)
  })

  it.each([
    ['', 'addresseeRequired'],
    ['Q1ABCDE-15', 'addresseeInvalid'],
    ['AID 3', 'addresseeInvalid'],
    ['Q1:AB', 'addresseeInvalid']
  ])('refuses %j with %s', (text, expected) => {
    expect(getValidationError(ADDRESSEE_SCHEMA, text)).toBe(expected)
  })
})

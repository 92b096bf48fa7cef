import { getValidationError } from '@widepath/domain'

import { IDENTITY_SCHEMA, parseFields, parseTypedCallsign } from './identityForm'

describe('parseTypedCallsign', () => {
  it.each(['q1abc-7', ' Q1ABC - 7 ', 'q1abc–7', 'q1abc-07', 'Ｑ１ＡＢＣ－７', 'Ｑ１ＡＢＣー７'])('splits %j', text => {
    expect(parseTypedCallsign(text)).toEqual({ callsign: 'Q1ABC', ssid: 7 })
  })

  it.each(['q1iab', 'q1ıab', 'Q1İAB'])('reads the Turkish spelling %s as Q1IAB', text => {
    expect(parseTypedCallsign(text)).toEqual({ callsign: 'Q1IAB', ssid: null })
  })
})

describe('IDENTITY_SCHEMA', () => {
  it.each([
    ['callsign', '', 'callsignRequired'],
    ['callsign', 'qabc', 'callsignInvalid'],
    ['callsign', 'q1abc 7', 'callsignInvalid'],
    ['callsign', 'q1abc-16', 'ssidInvalid'],
    ['callsign', 'q1abc-7-1', 'ssidInvalid'],
    ['passcode', '12a45', 'passcodeNotNumeric'],
    ['comment', 'a\nb', 'forbiddenCharacter']
  ])('refuses the %s %j as %s', (name, text, expectedCode) => {
    expect(getValidationError(IDENTITY_SCHEMA.entries[name], text)).toBe(expectedCode)
  })

  it.each([
    [' ', null],
    ['0', 0],
    [' １０６４２ ', 10642]
  ])('parses the passcode %j as %s', (text, expectedPasscode) => {
    expect(parseFields({ passcode: text }, ['passcode'])).toEqual({ passcode: expectedPasscode })
  })
})

import { spellCallsignsInText } from './spellCallsign'

describe('spellCallsignsInText', () => {
  it('spells every callsign and keeps the other words', () => {
    expect(spellCallsignsInText('Q1ABC-7 was repeated by QN6DBL.')).toBe('Q 1 A B C - 7 was repeated by Q N 6 D B L.')
  })

  it('leaves acronyms, numbers and path aliases unchanged', () => {
    expect(spellCallsignsInText('APRS-IS, 24 h, WIDE1-1')).toBe('APRS-IS, 24 h, WIDE1-1')
  })
})

import fc from 'fast-check'
import * as v from 'valibot'

import { encodeOutboxItem, OUTBOX_ITEM_SCHEMA } from './outboxItem.js'
import { CONTENT_BY_KIND } from '../../../../test/support/outbox/outboxFixtures.js'

function buildItem(kind, contentChanges) {
  return { kind, callsign: 'Q1ABC', ssid: 7, content: { ...CONTENT_BY_KIND[kind], ...contentChanges } }
}

describe('encodeOutboxItem', () => {
  it.each([
    ['message', 'Q1ABC-7>APZWDP,TCPIP*::Q2DEF    :hello{1'],
    ['ack', 'Q1ABC-7>APZWDP,TCPIP*::Q2DEF    :ack9'],
    ['beacon', 'Q1ABC-7>APZWDP,TCPIP*:=4830.00N/01115.00E>090/043']
  ])('encodes the kind %s', (kind, expected) => {
    expect(encodeOutboxItem(buildItem(kind), ['TCPIP*'])).toBe(expected)
  })

  it('omits SSID 0 from the source', () => {
    const item = { ...buildItem('ack'), ssid: 0 }

    expect(encodeOutboxItem(item, ['WIDE1-1', 'WIDE2-1'])).toBe('Q1ABC>APZWDP,WIDE1-1,WIDE2-1::Q2DEF    :ack9')
  })
})

describe('OUTBOX_ITEM_SCHEMA', () => {
  describe.each(['\r', '\n'])('with the line break %j', lineBreak => {
    it.each([
      ['message', 'addressee'],
      ['message', 'text'],
      ['message', 'msgNo'],
      ['ack', 'addressee'],
      ['ack', 'ackId'],
      ['beacon', 'comment']
    ])('refuses it inside the %s field %s', (kind, fieldName) => {
      expect(v.is(OUTBOX_ITEM_SCHEMA, buildItem(kind, { [fieldName]: `1${lineBreak}2` }))).toBe(false)
    })

    it.each(['symbolTable', 'symbolCode'])('refuses it as %s', fieldName => {
      expect(v.is(OUTBOX_ITEM_SCHEMA, buildItem('beacon', { [fieldName]: lineBreak }))).toBe(false)
    })
  })

  it('accepts the identifier of a reply-ack', () => {
    expect(v.is(OUTBOX_ITEM_SCHEMA, buildItem('ack', { ackId: 'AB}07' }))).toBe(true)
  })

  it.each([{ lat: 90.1 }, { lon: -180.1 }, { lat: NaN }, { speedKmh: Infinity }, { ambiguityDigitCount: 5 }])(
    'refuses a beacon with %p',
    changes => {
      expect(v.is(OUTBOX_ITEM_SCHEMA, buildItem('beacon', changes))).toBe(false)
    }
  )

  it('removes fields that are not transmitted', () => {
    expect(v.parse(OUTBOX_ITEM_SCHEMA, buildItem('beacon', { accuracyM: 4 })).content).toEqual(CONTENT_BY_KIND.beacon)
  })

  it('accepts only items that encode as one line', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary', size: 'medium' }))
    const itemArbitrary = fc.oneof(
      textArbitrary.map(text => buildItem('message', { text })),
      fc
        .record({
          lat: fc.double({ min: -91, max: 91 }),
          lon: fc.double({ min: -181, max: 181 }),
          speedKmh: fc.double(),
          courseDeg: fc.double(),
          altitudeM: fc.double(),
          comment: textArbitrary,
          ambiguityDigitCount: fc.nat(4)
        })
        .map(content => buildItem('beacon', content))
    )
    const validItemArbitrary = itemArbitrary.filter(item => v.is(OUTBOX_ITEM_SCHEMA, item))

    fc.assert(
      fc.property(validItemArbitrary, item => {
        expect(encodeOutboxItem(v.parse(OUTBOX_ITEM_SCHEMA, item), [])).toMatch(/^Q1ABC-7>APZWDP:[^\r\n]+$/)
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

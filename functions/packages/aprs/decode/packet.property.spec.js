import fc from 'fast-check'

import { parsePacket } from './packet.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 5000 }
const VALID_LINES = [
  '!8959.99N/17959.99W>090/010/A=001000 text|!&"!|!W99!',
  '@081200z89  .  S/179  .  E#PHG5132',
  '=/5L!!<*e7>7P[!w{{!',
  '=/5L!!<*e7OS]S',
  '`\'+Nn"O>/]"4T}text=',
  '$GPRMC,120000,A,8959.999,N,17959.999,W,10.0,90.4,080127,,',
  '$GPGGA,120000,4830.000,S,01115.000,E,1,08,0.9,545.4,M,46.9,M,,',
  ';AID 3    *081200z4830.00N/01115.00E+water',
  ')AID 3!4830.00N/01115.00E+',
  '!4830.00N/01115.00E_200/010g018t-04r010p100h45b09985',
  '_01081200c220s000g005t050',
  '$ULTW00C8005501F40000278800000000000101C2000702D000000064',
  '!!0064005501F40000278802BC01C2----000702D0',
  'T#005,199,000,-1.5,073,12000,01100001',
  ':Q1ABC-11 :EQNS.0,.075,-2,1',
  ':Q1ABC-11 :BITS.10000001,Balloon',
  ':Q1ABC-7  :on my way{AB}07',
  '}Q2DEF>APRS:>081200zstatus'
].map(payload => `Q1ABC-9>TXSP00:${payload}`)

const editArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(2),
  insertedText: fc.oneof(
    fc.ascii(),
    fc.fullUnicode(),
    fc.constantFrom('', ' ', '.', '-', '9', '99', '{{', 'e999', '9'.repeat(400))
  )
})

function applyEdit(line, { offset, deleteCount, insertedText }) {
  const index = offset % line.length
  return line.slice(0, index) + insertedText + line.slice(index + deleteCount)
}

const corruptedLineArbitrary = fc
  .tuple(fc.constantFrom(...VALID_LINES), fc.array(editArbitrary.noBias(), { maxLength: 3 }))
  .map(([line, edits]) => edits.reduce(applyEdit, line))

function listLeafValues(value) {
  return value !== null && typeof value === 'object' ? Object.values(value).flatMap(listLeafValues) : [value]
}

function isUnserializable(value) {
  return value === undefined || (typeof value === 'number' && !Number.isFinite(value))
}

describe('parsePacket', () => {
  it('returns a packet for any payload', () => {
    const identifierArbitrary = fc.constantFrom(..."!=/@`'$;):>_T}")
    const property = fc.property(identifierArbitrary, fc.string({ unit: 'binary' }), (identifier, text) => {
      expect(parsePacket(`Q1ABC>APRS:${identifier}${text}`).sourceCallsign).toBe('Q1ABC')
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns no NaN, infinite or undefined value for a corrupted packet', () => {
    const property = fc.property(corruptedLineArbitrary, line => {
      expect(listLeafValues(parsePacket(line)).filter(isUnserializable)).toHaveLength(0)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns no out-of-range coordinate for a corrupted packet', () => {
    const property = fc.property(corruptedLineArbitrary, line => {
      const position = parsePacket(line)?.position
      fc.pre(Boolean(position))

      expect(Math.abs(position.lat)).toBeLessThanOrEqual(90)
      expect(Math.abs(position.lon)).toBeLessThanOrEqual(180)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

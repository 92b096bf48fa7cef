import fc from 'fast-check'
import { execFileSync } from 'node:child_process'

import { encodeObject, encodePosition } from './position.js'
import { parsePacket } from '../decode/packet.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 }
const REPORT = { lat: 48.5, lon: 11.25, symbolTable: '/', symbolCode: '>' }

describe('encodePosition', () => {
  it('writes position, course, speed, altitude and comment', () => {
    const report = { ...REPORT, courseDeg: 90, speedKmh: 80, altitudeM: 1500, comment: 'Tür' }

    expect(encodePosition(report)).toBe('=4830.00N/01115.00E>090/043/A=004921Tür')
  })

  it.each(['ar-EG', 'de-DE'])('writes ASCII digits and a decimal point in the locale %s', locale => {
    const script = `
      import { encodePosition } from '@widepath/aprs'
      const payload = encodePosition(${JSON.stringify({ ...REPORT, courseDeg: 90, speedKmh: 80 })})
      console.log(new Intl.NumberFormat().resolvedOptions().locale, payload)`

    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      env: { LC_ALL: locale }
    })

    expect(output.toString()).toBe(`${locale} =4830.00N/01115.00E>090/043\n`)
  })

  it.each([0, 0.2, 359.7, 360])('writes heading %d as course 360', courseDeg => {
    expect(encodePosition({ ...REPORT, courseDeg, speedKmh: 36 })).toBe('=4830.00N/01115.00E>360/019')
  })

  it.each([-1, null, NaN])('writes the unknown heading %p as course 000', courseDeg => {
    expect(encodePosition({ ...REPORT, courseDeg, speedKmh: 36 })).toBe('=4830.00N/01115.00E>000/019')
  })

  it.each([-1, null, NaN])('omits the extension when heading and speed are %p', value => {
    expect(encodePosition({ ...REPORT, courseDeg: value, speedKmh: value })).toBe('=4830.00N/01115.00E>')
  })

  it('omits motion after the weather symbol, where it would mean wind', () => {
    expect(encodePosition({ ...REPORT, symbolCode: '_', courseDeg: 90, speedKmh: 80 })).toBe('=4830.00N/01115.00E_')
  })

  it('keeps every field at its fixed width', () => {
    const reportArbitrary = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      courseDeg: fc.double(),
      speedKmh: fc.double(),
      altitudeM: fc.double()
    })
    const property = fc.property(reportArbitrary, report => {
      expect(encodePosition({ ...REPORT, ...report })).toMatch(
        /^=\d\d[0-5]\d\.\d\d[NS]\/\d{3}[0-5]\d\.\d\d[EW]>([0-3]\d\d\/\d{3})?(\/A=[-\d]\d{5})?$/
      )
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it.each([
    ['145/500 simplex', '.../...145/500 simplex'],
    ['Tü/abc', '.../...Tü/abc'],
    ['PHG5132', '.../...PHG5132'],
    ['/p', ' /p'],
    ['hut /A=001000', 'hut /A= 001000'],
    ['Oh!wow!', 'Oh! wow!'],
    ['146.520MHz !x!', '146.520MHz !x!']
  ])('writes the comment %j as %j', (comment, expected) => {
    expect(encodePosition({ ...REPORT, comment })).toBe(`=4830.00N/01115.00E>${expected}`)
  })

  it('never lets a comment change a decoded value', () => {
    const fragments = [
      '090/010',
      '/',
      '/A=',
      '001000',
      '!',
      'W12!',
      'wow!',
      'PHG5132',
      'g005t050',
      'c220s004',
      ' ',
      'ü'
    ]
    const commentArbitrary = fc.string({ unit: fc.constantFrom(...fragments) })
    const property = fc.property(commentArbitrary, fc.constantFrom('>', '_', '\\'), (comment, symbolCode) => {
      expect(parsePacket(`Q1ABC>APRS:${encodePosition({ ...REPORT, symbolCode, comment })}`)).toMatchObject({
        type: 'position',
        position: { lat: 48.5, lon: 11.25, courseDeg: null, speedKmh: null, altitudeM: null }
      })
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it.each([
    { lat: 90.01 },
    { lon: NaN },
    { lat: '48.5' },
    { symbolTable: 'a' },
    { symbolCode: '\n' },
    { symbolCode: '>>' },
    { ambiguityDigitCount: 5 },
    { comment: 'a\nQ2DEF>APRS:>forged' },
    { comment: '|!!!!|' }
  ])('rejects %p', fields => {
    expect(() => encodePosition({ ...REPORT, ...fields })).toThrow(RangeError)
  })

  it('rejects a payload over 256 bytes', () => {
    expect(() => encodePosition({ ...REPORT, comment: 'x'.repeat(237) })).toThrow('at most 256 bytes')
  })
})

describe('encodeObject', () => {
  const object = { ...REPORT, name: 'AID 3', reportedAt: Date.UTC(2027, 0, 8, 9, 5) }

  it.each([
    [false, ';AID 3    *080905z4830.00N/01115.00E>'],
    [true, ';AID 3    _080905z4830.00N/01115.00E>']
  ])('writes isKilled %p', (isKilled, expected) => {
    expect(encodeObject({ ...object, isKilled })).toBe(expected)
  })

  it.each([{ name: '' }, { name: '0123456789' }, { reportedAt: undefined }])('rejects %p', fields => {
    expect(() => encodeObject({ ...object, ...fields })).toThrow(RangeError)
  })
})

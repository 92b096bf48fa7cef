import fc from 'fast-check'

import { buildGpxFileName, createGpxEncoder } from './gpx'
import { countSegmentPoints, parseGpx } from '../../test/support/tracks/parseGpx'
import { buildPoint } from '../../test/support/tracks/trackFixtures'

// Noon in the local time zone, which file names use.
const STARTED_AT = new Date(2027, 0, 8, 12).getTime()

function encodeGpx({ name = 'Ridge loop', chunks = [[buildPoint()]] } = {}) {
  const { encodeHeader, encodePoints, encodeFooter } = createGpxEncoder({ name, startedAt: STARTED_AT })
  return [encodeHeader(), ...chunks.map(encodePoints), encodeFooter()].join('')
}

const encodeSinglePoint = fields => encodeGpx({ chunks: [[buildPoint(fields)]] })

describe('createGpxEncoder', () => {
  it('declares the attributes that GPX 1.1 requires', () => {
    expect(parseGpx(encodeGpx())).toMatchObject({
      version: '1.1',
      creator: 'Widepath',
      xmlns: 'http://www.topografix.com/GPX/1/1'
    })
  })

  it('orders the elements as the schema does', () => {
    const elementNames = encodeSinglePoint({ altitudeM: 5 }).match(/(?<=<)\w+/g)

    expect(elementNames.join(' ')).toBe('gpx metadata name time trk name trkseg trkpt ele time')
  })

  it('encodes the position, the elevation and the UTC time of a point', () => {
    expect(encodeSinglePoint({ lat: -33.5, lon: 151.25, altitudeM: 784.2 })).toContain(
      '<trkpt lat="-33.500000" lon="151.250000"><ele>784.2</ele><time>2027-01-08T12:00:00.000Z</time></trkpt>'
    )
  })

  it('omits an unknown elevation', () => {
    expect(encodeSinglePoint({ altitudeM: null })).not.toContain('<ele>')
  })

  it('keeps an elevation of 0', () => {
    expect(encodeSinglePoint({ altitudeM: 0 })).toContain('<ele>0.0</ele>')
  })

  it('encodes a tiny coordinate without an exponent', () => {
    expect(encodeSinglePoint({ lat: 1e-7 })).toContain('lat="0.000000"')
  })

  it('encodes longitude 180 as -180', () => {
    expect(encodeSinglePoint({ lon: 180 })).toContain('lon="-180.000000"')
  })

  it('starts a trkseg at each new segment, regardless of chunk boundaries', () => {
    const chunks = [[1, 1], [1, 2], [5]].map(indexes => indexes.map(segmentIndex => buildPoint({ segmentIndex })))

    expect(countSegmentPoints(encodeGpx({ chunks }))).toEqual([3, 1, 1])
  })

  it.each(['Tom & Jerry', '</name><trk>', ']]> "a" \'b\'', '&amp;', '富士山 🗻'])('preserves the name %s', name => {
    expect(parseGpx(encodeGpx({ name })).trk.name).toBe(name)
  })

  it('replaces the characters that XML cannot represent', () => {
    expect(parseGpx(encodeGpx({ name: 'a\u0000b\u001Bc\uD800d\uFFFFe\uDC00f' })).trk.name).toBe('a b c d e f')
  })
})

describe('buildGpxFileName', () => {
  it.each([
    ['Ridge loop', '2027-01-08 Ridge loop.gpx'],
    ['../../Q6/CC-063: 100% #1?', '2027-01-08 Q6 CC-063 100 1.gpx'],
    ['Uludağ 富士山', '2027-01-08 Uludağ 富士山.gpx'],
    ['...', '2027-01-08.gpx']
  ])('converts %s to %s', (name, expectedFileName) => {
    expect(buildGpxFileName({ name, startedAt: STARTED_AT })).toBe(expectedFileName)
  })

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(buildGpxFileName({ name: '𠮷'.repeat(100), startedAt: STARTED_AT }))).toBe(215)
  })

  it('never contains a character that is special in a path or a URL', () => {
    const codeUnits = fc.oneof(fc.ascii(), fc.char16bits())
    fc.assert(
      fc.property(fc.stringOf(codeUnits), name => {
        expect(buildGpxFileName({ name, startedAt: STARTED_AT })).not.toMatch(/[/\\:*?"<>|%#\p{Cc}\p{Cs}]/u)
      }),
      { seed: 1 }
    )
  })
})

import { buildThumbnailPath } from './trackThumbnail'
import { buildPoint } from '../../test/support/tracks/trackFixtures'

const buildPath = (...points) =>
  buildThumbnailPath(points.map((fields, index) => buildPoint({ distanceM: index * 1000, ...fields })))

describe('buildThumbnailPath', () => {
  it('draws a northbound track upwards in the centre', () => {
    expect(buildPath({ lat: 10 }, { lat: 11 })).toBe('M50 100L50 0')
  })

  it('halves the length of a degree of longitude at 60° north', () => {
    expect(buildPath({ lat: 59.5, lon: 10 }, { lat: 60.5, lon: 11 })).toBe('M25 100L75 0')
  })

  it('draws an eastbound track across the antimeridian from left to right', () => {
    expect(buildPath({ lon: 179.5 }, { lon: -179.5 })).toBe('M0 50L100 50')
  })

  it('does not connect two segments', () => {
    expect(buildPath({ lat: 0 }, { lat: 1 }, { lat: 3, segmentIndex: 1 }, { lat: 4, segmentIndex: 1 })).toBe(
      'M50 100L50 75M50 25L50 0'
    )
  })

  it('returns null for a single point', () => {
    expect(buildPath({ lat: 10 })).toBeNull()
  })
})

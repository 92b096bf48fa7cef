import fc from 'fast-check'
import { geohashForLocation } from 'geofire-common'

import { getGeohashPrefix, getGeohashPrefixes } from './geohashPrefixes.js'
import { getViewportBounds, PHONE_SIZE, TABLET_SIZE } from '../../../../test/support/relay/viewports.js'

const latitudes = fc.integer({ min: -900, max: 900 }).map(tenths => tenths / 10)
const longitudes = fc.integer({ min: -1800, max: 1800 }).map(tenths => tenths / 10)
const margins = fc.constantFrom(0, 0.01, 0.5, 2, 10, 80)
const positionsInBounds = fc.tuple(latitudes, longitudes, margins, margins).map(([lat, lon, southWest, northEast]) => ({
  lat,
  lon,
  bounds: {
    west: ((lon - southWest + 540) % 360) - 180,
    south: lat - southWest,
    east: ((lon + northEast + 540) % 360) - 180,
    north: lat + northEast
  }
}))

/** Pans a viewport diagonally, a tenth at a time, and returns the mean share of prefixes that a pan adds. */
function getMeanAddedShare(zoom, size) {
  const panCount = 100
  let bounds = getViewportBounds({ lat: 30, lon: 8.5, zoom }, size)
  let shareSum = 0
  for (let panIndex = 0; panIndex < panCount; panIndex++) {
    const prefixes = getGeohashPrefixes(bounds)
    const lat = bounds.south + 0.6 * (bounds.north - bounds.south)
    const lon = bounds.west + 0.6 * (bounds.east - bounds.west)
    bounds = getViewportBounds({ lat, lon, zoom }, size)
    shareSum += getGeohashPrefixes(bounds).filter(prefix => !prefixes.includes(prefix)).length / prefixes.length
  }
  return shareSum / panCount
}

describe('getGeohashPrefix', () => {
  it('equals the start of the geohash', () => {
    const property = fc.property(latitudes, longitudes, (lat, lon) => {
      expect(getGeohashPrefix({ lat, lon })).toBe(geohashForLocation([lat, lon], 3))
    })

    fc.assert(property, { seed: 1, numRuns: 2000 })
  })

  it.each([
    [45, 11.25, 'spz'],
    [-90, -180, '000'],
    [90, 180, 'zzz']
  ])('assigns the cell corner %d, %d to %s', (lat, lon, expectedPrefix) => {
    expect(getGeohashPrefix({ lat, lon })).toBe(expectedPrefix)
  })
})

describe('getGeohashPrefixes', () => {
  it('covers each position in the bounds with exactly one prefix', () => {
    const property = fc.property(positionsInBounds, ({ lat, lon, bounds }) => {
      const geohash = geohashForLocation([lat, lon])
      expect(getGeohashPrefixes(bounds).filter(prefix => geohash.startsWith(prefix))).toHaveLength(1)
    })

    fc.assert(property, { seed: 1, numRuns: 2000 })
  })

  it('returns at most 36 prefixes', () => {
    const property = fc.property(positionsInBounds, ({ bounds }) => {
      expect(getGeohashPrefixes(bounds).length).toBeLessThanOrEqual(36)
    })

    fc.assert(property, { seed: 2, numRuns: 2000 })
  })

  it('covers both sides of the antimeridian', () => {
    expect(getGeohashPrefixes({ west: 179, south: -17.5, east: -179, north: -17 })).toEqual(['ruz', '2hb'])
  })

  it('covers every longitude around a pole', () => {
    expect(getGeohashPrefixes({ west: -180, south: 89.5, east: 180, north: 90 }).sort()).toEqual([...'bcfguvyz'])
  })

  it.each([
    ['phone', 8, PHONE_SIZE],
    ['phone', 11, PHONE_SIZE],
    ['tablet', 8, TABLET_SIZE]
  ])('adds at most a quarter of the prefixes when a %s at zoom %d pans by a tenth', (_name, zoom, size) => {
    expect(getMeanAddedShare(zoom, size)).toBeLessThanOrEqual(0.25)
  })

  it('adds no prefix when zooming in from zoom 8', () => {
    const getPrefixes = zoom => getGeohashPrefixes(getViewportBounds({ lat: 47.4, lon: 8.5, zoom }, TABLET_SIZE))

    expect(getPrefixes(8)).toEqual(expect.arrayContaining(getPrefixes(14)))
  })
})

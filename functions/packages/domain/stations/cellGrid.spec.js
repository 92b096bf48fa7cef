import fc from 'fast-check'

import { getCellQueryKeys, getGridSquare } from './cellGrid.js'
import { getViewportBounds, PHONE_SIZE, TABLET_SIZE } from '../../../../test/support/relay/viewports.js'

const cameras = fc.record({
  lat: fc.integer({ min: -850, max: 850 }).map(tenths => tenths / 10),
  lon: fc.integer({ min: -1800, max: 1800 }).map(tenths => tenths / 10),
  zoom: fc.integer({ min: 0, max: 799 }).map(hundredths => hundredths / 100)
})

describe('getCellQueryKeys', () => {
  it('needs at most 9 documents for any viewport below zoom 8', () => {
    const property = fc.property(cameras, fc.constantFrom(PHONE_SIZE, TABLET_SIZE), (camera, size) => {
      expect(getCellQueryKeys(getViewportBounds(camera, size)).length).toBeLessThanOrEqual(9)
    })

    fc.assert(property, { seed: 1, numRuns: 2000 })
  })

  it('needs one document for the whole world', () => {
    expect(getCellQueryKeys({ west: -180, south: -90, east: 180, north: 90 })).toEqual(['0-0-0'])
  })

  it.each([
    { west: 179, east: -179 },
    { west: 179, east: 181 },
    { west: -181, east: -179 }
  ])('covers both sides of the antimeridian from $west to $east', longitudes => {
    expect(getCellQueryKeys({ ...longitudes, south: -18, north: -17 })).toEqual(['7-127-70', '7-0-70'])
  })
})

describe('getGridSquare', () => {
  it('assigns the north pole at 180° W to the first square', () => {
    expect(getGridSquare({ lat: 90, lon: -180 }, 10)).toEqual({ columnIndex: 0, rowIndex: 0 })
  })

  it('assigns the south pole at 180° E to the last square', () => {
    expect(getGridSquare({ lat: -90, lon: 180 }, 10)).toEqual({ columnIndex: 1023, rowIndex: 1023 })
  })
})

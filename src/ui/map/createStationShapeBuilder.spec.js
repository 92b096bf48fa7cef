import { createStationShapeBuilder } from './createStationShapeBuilder'
import { buildStation, REGION_VIEWPORT } from '../../../test/support/map/mapFixtures'

const getCoordinates = shape => shape.features.map(feature => feature.geometry.coordinates)

describe('a reused shape builder', () => {
  let buildShape
  let westStation
  let eastStation

  beforeEach(() => {
    const freshness = { now: Date.now(), isOffline: false }
    const options = { drawArea: REGION_VIEWPORT, selectedId: null, followedIds: new Set(), freshness }
    buildShape = createStationShapeBuilder(options)
    westStation = buildStation({ id: 'Q2DEF', lon: 11.2 })
    eastStation = buildStation({ id: 'Q3GHI', lon: 11.3 })
    buildShape([westStation, eastStation])
  })

  it('moves only the updated station', () => {
    const shape = buildShape([westStation, { ...eastStation, lon: 11.35 }])

    expect(getCoordinates(shape)).toEqual([
      [11.2, 48.5],
      [11.35, 48.5]
    ])
  })

  it('draws a station whose index has changed', () => {
    expect(getCoordinates(buildShape([eastStation]))).toEqual([[11.3, 48.5]])
  })
})

import { HOUR_MS } from '@widepath/domain'

import { createStationShapeBuilder } from './createStationShapeBuilder'
import { buildFeature } from './geoJson'
import { findPressedFeature } from './stationFeatures'
import { buildStation, REGION_VIEWPORT } from '../../../test/support/map/mapFixtures'

function buildFeatures(stations, options) {
  const freshness = { now: Date.now(), isOffline: false }
  const defaults = { drawArea: REGION_VIEWPORT, selectedId: null, followedIds: new Set(), freshness }
  const buildShape = createStationShapeBuilder({ ...defaults, ...options })
  return buildShape(stations.map(buildStation)).features
}

const getSymbolIds = features => features.map(feature => feature.properties.id).filter(Boolean)

describe('the station shape', () => {
  it('gives an overlay symbol its character', () => {
    const [feature] = buildFeatures([{ id: 'Q3GW-10', symbolTable: 'I', symbolCode: '&' }])

    expect(feature.properties.overlay).toBe('I')
  })

  it.each([
    [80, 90],
    [0, undefined]
  ])('gives a station at %d km/h the course %s', (speedKmh, expectedCourseDeg) => {
    const [feature] = buildFeatures([{ id: 'Q2DEF-9', speedKmh, courseDeg: 90 }])

    expect(feature.properties.courseDeg).toBe(expectedCourseDeg)
  })

  it('leaves out stations outside the draw area', () => {
    expect(buildFeatures([{ id: 'Q2FAR', lat: 53 }])).toEqual([])
  })

  it('draws a dot for a station without room for its symbol', () => {
    const [, dots] = buildFeatures([{ id: 'Q2DEF' }, { id: 'Q3GHI', lon: 11.28 }])

    expect(dots.geometry).toEqual({ type: 'MultiPoint', coordinates: [[11.28, 48.5]] })
  })

  it('draws both symbols one zoom level higher', () => {
    const drawArea = { ...REGION_VIEWPORT, zoom: 10 }

    const features = buildFeatures([{ id: 'Q2DEF' }, { id: 'Q3GHI', lon: 11.28 }], { drawArea })

    expect(getSymbolIds(features)).toEqual(['Q2DEF', 'Q3GHI'])
  })

  it('prefers the selected station to a followed one', () => {
    const options = { followedIds: new Set(['Q2DEF']), selectedId: 'Q3GHI' }

    expect(getSymbolIds(buildFeatures([{ id: 'Q2DEF' }, { id: 'Q3GHI' }], options))).toEqual(['Q3GHI'])
  })

  it('prefers a recently heard station to a faded one', () => {
    const features = buildFeatures([{ id: 'Q2OLD', lastHeardAt: Date.now() - 3 * HOUR_MS }, { id: 'Q3GHI' }])

    expect(getSymbolIds(features)).toEqual(['Q3GHI'])
  })
})

describe('findPressedFeature', () => {
  it('returns the symbol nearest to the press', () => {
    const features = [
      buildFeature('Point', [11.2, 48.5], { id: 'Q2DEF' }),
      buildFeature('Point', [11.26, 48.5], { id: 'Q3GHI' }),
      buildFeature('Point', [11.25, 48.5], { isDots: true })
    ]

    const feature = findPressedFeature({ features, coordinates: { latitude: 48.5, longitude: 11.25 } })

    expect(feature.properties.id).toBe('Q3GHI')
  })
})

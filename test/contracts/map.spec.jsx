import '@rnmapbox/maps/setup-jest'

import Mapbox from '@rnmapbox/maps'
import { render, screen } from '@testing-library/react-native'
import { PixelRatio, Platform } from 'react-native'

import { createMapService } from '../../src/services/map'
import { createTestMap } from '../support/createTestMap'

const COMPONENT_NAMES = [
  'Camera',
  'CircleLayer',
  'FillLayer',
  'Images',
  'LineLayer',
  'MapView',
  'ShapeSource',
  'SymbolLayer',
  'VectorSource'
]

const createAdapter = () => createMapService({ accessToken: 'pk.test' })

afterEach(() => jest.clearAllMocks())

describe.each([
  ['adapter', createAdapter],
  ['fake', createTestMap]
])('map %s', (_name, createMap) => {
  it.each(COMPONENT_NAMES)('provides the component %s', componentName => {
    expect(createMap().components[componentName]).toBeDefined()
  })

  it('resolves initialize', async () => {
    await expect(createMap().initialize()).resolves.toBeUndefined()
  })
})

describe('Mapbox', () => {
  it('receives the token once', async () => {
    const map = createAdapter()

    await Promise.all([map.initialize(), map.initialize()])

    expect(Mapbox.setAccessToken.mock.calls).toEqual([['pk.test']])
  })

  it('has telemetry disabled', async () => {
    await createAdapter().initialize()

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false)
  })

  it.each([
    ['ios', 44],
    ['android', 132]
  ])('receives a 44-point hitbox on %s as %i at a pixel ratio of 3', (platform, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform)
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3)
    const { ShapeSource } = createAdapter().components

    render(<ShapeSource id="stations" />)

    expect(screen.root.props.hitbox).toEqual({ width: expectedSize, height: expectedSize })
  })

  it.each([undefined, ''])('is not called with the token %p', async accessToken => {
    await expect(createMapService({ accessToken }).initialize()).rejects.toMatchObject({ code: 'missingToken' })
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled()
  })
})

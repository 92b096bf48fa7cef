import '@rnmapbox/maps/setup-jest'

import Mapbox from '@rnmapbox/maps'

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

  it.each([undefined, ''])('is not called with the token %p', async accessToken => {
    await expect(createMapService({ accessToken }).initialize()).rejects.toMatchObject({ code: 'missingToken' })
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled()
  })
})

import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { launchToMap, loadEntry } from '../support/entry/launchEntry'

const BUILD_SETTINGS = {
  FIREBASE_API_KEY: 'test-key',
  FIREBASE_PROJECT_ID: 'demo-release',
  FIREBASE_APP_ID: '1:1:web:1',
  MAPBOX_ACCESS_TOKEN: 'pk.test',
  PRIVACY_POLICY_URL: 'https://widepath.example/privacy',
  TERMS_URL: 'https://widepath.example/terms'
}

describe.each(['ios', 'android'])('index.js on %s', platform => {
  const releaseBuild = { platform, buildSettings: BUILD_SETTINGS }

  it("reaches Mapbox's native map view", async () => {
    const { screen } = await launchToMap('index.js', releaseBuild)

    expect(screen.getByLabelText('Map of stations').type).toBe('RNMBXMapView')
  })

  it('passes MAPBOX_ACCESS_TOKEN to Mapbox', async () => {
    const { nativeModules } = await launchToMap('index.js', releaseBuild)

    expect(nativeModules.RNMBXModule.setAccessToken.mock.calls).toEqual([['pk.test']])
  })

  it('requests only the Firestore database of FIREBASE_PROJECT_ID, and opens no socket', async () => {
    const { requestedUrls, connectSocket } = await launchToMap('index.js', releaseBuild)

    expect(requestedUrls).toEqual([expect.stringMatching(/^https:\/\/firestore\.googleapis\.com\/.*demo-release/)])
    expect(connectSocket).not.toHaveBeenCalled()
  })

  it('starts the app with the adapters of its platform', () => {
    const { services } = loadEntry('index.js', releaseBuild)

    expect(services.device.platform).toBe(platform)
  })
})

describe('index.js', () => {
  const releaseBuild = { platform: 'ios', buildSettings: BUILD_SETTINGS }

  it('registers the component that both native projects start', () => {
    expect(loadEntry('index.js', releaseBuild).componentName).toBe('Widepath')
  })

  it('provides an adapter for the map and for every fake service', () => {
    const { services } = loadEntry('index.js', releaseBuild)

    expect(Object.keys(services).sort()).toEqual([...Object.keys(createFakeServices()), 'map'].sort())
  })

  it('names each missing build setting', () => {
    const buildSettings = { ...BUILD_SETTINGS, FIREBASE_APP_ID: undefined, MAPBOX_ACCESS_TOKEN: '' }

    expect(() => loadEntry('index.js', { ...releaseBuild, buildSettings })).toThrow(
      'The .env file of this build has no value for FIREBASE_APP_ID, MAPBOX_ACCESS_TOKEN'
    )
  })
})

describe('dev/index.js', () => {
  const debugBuild = {
    platform: 'android',
    buildSettings: { MAPBOX_ACCESS_TOKEN: 'pk.test' },
    scriptUrl: 'http://localhost:8081/dev/index.bundle?platform=android'
  }

  it('reaches the map without Firebase settings', async () => {
    const { screen } = await launchToMap('dev/index.js', debugBuild)

    expect(screen.getByLabelText('Map of stations').type).toBe('RNMBXMapView')
  })

  it('requests only the Firestore emulator on the host that serves the bundle', async () => {
    const { requestedUrls } = await launchToMap('dev/index.js', debugBuild)

    expect(requestedUrls).toEqual([expect.stringMatching(/^http:\/\/localhost:8080\/.*demo-widepath/)])
  })
})

import { launchApp, OPERATOR_PROFILE } from '../support/browser'

// Runs in the page.
function searchStations() {
  return window.widepath.services.stationFeed.searchStations({ prefix: 'QK6TRV-9', limit: 1 }).then(
    stations => ({ stationIds: stations.map(station => station.id) }),
    error => ({ errorCode: error.code })
  )
}

describe('simulated phone', () => {
  it('fails Firebase requests while it is disconnected', async () => {
    const app = await launchApp()

    await app.phone.setConnected(false)

    expect(await app.page.evaluate(searchStations)).toEqual({ errorCode: 'unavailable' })
  })

  it('reaches Firebase once it is connected', async () => {
    const app = await launchApp({ isConnected: false })

    await app.phone.setConnected(true)
    await expect(app.getByRole('button', { name: 'Connection: Internet' })).toBeVisible()

    expect(await app.page.evaluate(searchStations)).toEqual({ stationIds: ['QK6TRV-9'] })
  })

  it("keeps the app's storage across a restart", async () => {
    const app = await launchApp({ profile: OPERATOR_PROFILE })

    await app.restart()

    expect(await app.page.evaluate(() => window.widepath.store.getState().profile.callsign)).toBe('QA6XYZ')
  })

  it('keeps a granted permission across a restart', async () => {
    const app = await launchApp()
    await app.page.evaluate(() => window.widepath.services.permissions.request('location'))

    await app.restart()

    expect(await app.page.evaluate(() => window.widepath.services.permissions.check('location'))).toBe('granted')
  })
})

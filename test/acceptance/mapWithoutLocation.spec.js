import { simulatorClient } from '../support/backend'
import { launchApp } from '../support/browser'

const DISTANCE_PATTERN = /\d\s(km|mi)\s[NESW]/

const getCenterButton = app => app.getByRole('button', { name: 'Centre on me' })

async function launchWithoutLocation() {
  const app = await launchApp({ permissions: { location: 'blocked' }, settings: { hasCompletedOnboarding: false } })
  await app.getByRole('button', { name: 'Continue' }).tap()
  await expect(app.getByText('Light or dark?')).toBeVisible()
  await app.getByRole('button', { name: 'Continue' }).tap()
  await app.getByRole('button', { name: 'Not now' }).tap()
  return app
}

describe('a fresh install with location denied', () => {
  it('opens on station symbols, without a center button', async () => {
    const app = await launchWithoutLocation()

    await app.map.waitForFeature({ isMuted: false, stationCount: undefined })

    await expect(app.getByRole('button', { name: 'Connection: Internet' })).toBeVisible()
    await expect(getCenterButton(app)).not.toBeVisible()
  })

  it('shows a tapped station without a distance', async () => {
    const app = await launchWithoutLocation()
    await app.map.moveCamera({ lat: 64.5, lon: -19.25, zoom: 10 })
    await simulatorClient.injectLines(['Q4MAP-1>APRS,TCPIP*:!6430.00N/01915.00W-mountain hut'])

    await app.map.tapFeature({ id: 'Q4MAP-1' })

    await expect(app.getByText('mountain hut')).toBeVisible()
    await expect(app.getByText(DISTANCE_PATTERN)).not.toBeVisible()
  })

  it('shows the center button and distances once location is granted', async () => {
    const app = await launchWithoutLocation()
    await app.map.moveCamera({ lat: 65.5, lon: -19.25, zoom: 10 })
    await simulatorClient.injectLines(['Q4MAP-2>APRS,TCPIP*:!6530.00N/01915.00W-valley hut'])

    await app.phone.setPermission('location', 'granted')

    await expect(getCenterButton(app)).toBeVisible()
    await app.map.tapFeature({ id: 'Q4MAP-2' })
    await expect(app.getByText(DISTANCE_PATTERN)).toBeVisible()
  })
})

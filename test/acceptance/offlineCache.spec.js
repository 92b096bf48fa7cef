import { simulatorClient } from '../support/backend'
import { launchApp } from '../support/browser'

async function restartOfflineWithStation({ stationId, lonDeg }) {
  const app = await launchApp()
  await app.map.moveCamera({ lat: -22.5, lon: lonDeg, zoom: 10 })
  await simulatorClient.injectLines([`${stationId}>APRS,TCPIP*:!2230.00S/0${lonDeg}00.00E-desert camp`])
  await app.map.waitForFeature({ id: stationId, isMuted: false })
  await app.phone.setConnected(false)
  await app.restart()
  return app
}

describe('a restart without network', () => {
  it('shows the last view with its stations grayed under the Offline chip', async () => {
    const app = await restartOfflineWithStation({ stationId: 'Q4OFF-1', lonDeg: 20 })

    await app.map.tapFeature({ id: 'Q4OFF-1', isMuted: true })

    await expect(app.getByText('desert camp')).toBeVisible()
    await expect(app.getByRole('button', { name: 'Connection: Offline' })).toBeVisible()
  })

  it('restores their color when the network returns', async () => {
    const app = await restartOfflineWithStation({ stationId: 'Q4OFF-2', lonDeg: 22 })
    await app.map.waitForFeature({ id: 'Q4OFF-2', isMuted: true })

    await app.phone.setConnected(true)

    await expect(app.getByRole('button', { name: 'Connection: Internet' })).toBeVisible()
    await app.map.waitForFeature({ id: 'Q4OFF-2', isMuted: false })
  })
})

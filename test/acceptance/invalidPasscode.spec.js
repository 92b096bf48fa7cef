import { computePasscode } from '@widepath/aprs'

import { simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'

async function enterStationWithWrongPasscode() {
  const app = await launchApp({ permissions: GRANTED_PERMISSIONS, position: { lat: 48.5, lon: 11.25 } })
  await app.getByRole('tab', { name: 'Profile' }).tap()
  await app.getByRole('button', { name: 'Add your callsign' }).tap()
  await app.getByLabel('Callsign').fill('q4pas-7')
  await app.getByLabel('Passcode').fill('12345')
  await app.getByRole('checkbox').tap()
  await app.getByRole('button', { name: 'Save' }).tap()
  return app
}

describe('a callsign with a wrong passcode', () => {
  it('shows "Invalid passcode" for the internet and disables Beacon now', async () => {
    const app = await enterStationWithWrongPasscode()

    await expect(app.getByRole('button', { name: 'Internet Invalid passcode' })).toBeVisible()
    await expect(app.getByRole('button', { name: 'Beacon now' })).toBeDisabled()
  })

  it('beacons once the passcode is corrected', async () => {
    const app = await enterStationWithWrongPasscode()

    await app.getByRole('button', { name: 'Internet Invalid passcode' }).tap()
    await app.getByLabel('Passcode').fill(String(computePasscode('Q4PAS')))
    await app.getByRole('button', { name: 'Save' }).tap()
    await app.getByRole('button', { name: 'Beacon now' }).tap()
    await app.getByRole('button', { name: 'Send beacon' }).tap()

    await expect(app.getByText('Last sent just now · Internet')).toBeVisible()
    expect(await simulatorClient.getTransmissions('Q4PAS-7')).toMatchObject([
      { line: 'Q4PAS-7>APZWDP,TCPIP*:=4830.00N/01115.00E[' }
    ])
  })
})

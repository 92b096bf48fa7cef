import { computePasscode, parsePacket } from '@widepath/aprs'

import { getBackendSettings, simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'
import { waitUntil } from '../support/waitUntil'

const CALLSIGN = 'Q4SMT'
const FAST_RATE_SEC = 60
const DESTINATION = { lat: 37.75, lon: -122.25, speedKmh: 0 }

async function getBeacons() {
  const transmissions = await simulatorClient.getTransmissions(CALLSIGN)
  return transmissions.map(({ line }) => parsePacket(line))
}

function waitForBeacons(isComplete) {
  return waitUntil(async () => {
    const beacons = await getBeacons()
    return isComplete(beacons) && beacons
  })
}

async function startSmartDrive() {
  // The slow rate stays at 30 min, so only an arrival can cause a beacon after the stop.
  const smartFastRateSec = FAST_RATE_SEC * getBackendSettings().timeScale
  const app = await launchApp({
    permissions: GRANTED_PERMISSIONS,
    profile: { callsign: CALLSIGN, passcode: computePasscode(CALLSIGN), licenseConfirmed: true, smartFastRateSec }
  })
  await app.phone.startDrive()
  await app.page.waitForFunction(() => window.widepath.store.getState().location.fix?.speedKmh === 80)
  await app.getByRole('tab', { name: 'Profile' }).tap()
  await app.getByRole('radio', { name: 'Smart' }).tap()
  await app.getByRole('button', { name: 'Beacon everywhere' }).tap()
  return app
}

describe('smart beaconing', () => {
  it('beacons repeatedly at 80 km/h with the screen off, and once after stopping', async () => {
    const app = await startSmartDrive()

    await app.phone.setForeground(false)
    await waitForBeacons(beacons => beacons.length >= 3)
    await app.phone.setPosition(DESTINATION)
    const beacons = await waitForBeacons(sentBeacons => sentBeacons.at(-1).position.speedKmh === null)
    await app.phone.setForeground(true)

    const drivingSpeedsKmh = beacons.slice(0, -1).map(({ position }) => Math.round(position.speedKmh))
    expect(new Set(drivingSpeedsKmh)).toEqual(new Set([80]))
    expect(beacons.at(-1).payload).toBe('=3745.00N/12215.00W[')
    await expect(app.getByText(/^Next beacon in (29|30) min$/)).toBeVisible()
  })
})

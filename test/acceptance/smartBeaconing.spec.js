import { computePasscode, parsePacket } from '@widepath/aprs'

import { getBackendSettings, simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, HOME_POSITION, launchApp } from '../support/browser'
import { waitUntil } from '../support/waitUntil'

const SCALED_FAST_RATE_SEC = 60 * getBackendSettings().timeScale
const DESTINATION = { lat: 37.75, lon: -122.25, speedKmh: 0 }

function waitForBeacons(callsign, isComplete) {
  return waitUntil(async () => {
    const transmissions = await simulatorClient.getTransmissions(callsign)
    const beacons = transmissions.map(({ line, receivedAt }) => ({ ...parsePacket(line), receivedAt }))
    return isComplete(beacons) && beacons
  })
}

/** The route is straight for its first 75 s, so no turn causes a beacon until then. */
async function startSmartDrive(profile) {
  const app = await launchApp({
    permissions: GRANTED_PERMISSIONS,
    position: { ...HOME_POSITION, speedKmh: 80 },
    profile: { ...profile, passcode: computePasscode(profile.callsign), licenseConfirmed: true }
  })
  await app.getByRole('tab', { name: 'Profile' }).tap()
  await app.getByRole('radio', { name: 'Smart' }).tap()
  await app.phone.startDrive()
  const startedAt = Date.now()
  await app.getByRole('button', { name: 'Beacon everywhere' }).tap()
  return { app, startedAt }
}

describe('smart beaconing at 80 km/h', () => {
  it('schedules the next beacon within 60 s by default', async () => {
    const { app } = await startSmartDrive({ callsign: 'Q4SMA' })

    await waitForBeacons('Q4SMA', beacons => beacons.length > 0)

    await expect(app.getByText(/^Next beacon in (1\smin|\d+\ss)$/)).toBeVisible()
  })

  it('repeats at the fast rate with the screen off', async () => {
    const { app, startedAt } = await startSmartDrive({ callsign: 'Q4SMB', smartFastRateSec: SCALED_FAST_RATE_SEC })

    await app.phone.setForeground(false)
    const beacons = await waitForBeacons('Q4SMB', sentBeacons => sentBeacons.length >= 3)

    expect(new Set(beacons.map(({ position }) => Math.round(position.speedKmh)))).toEqual(new Set([80]))
    expect((beacons[2].receivedAt - startedAt) / 1000).toBeGreaterThanOrEqual(2 * SCALED_FAST_RATE_SEC)
  })

  // The slow rate stays at 30 min, so only the arrival can cause a beacon after the stop.
  it('sends one beacon after stopping', async () => {
    const { app } = await startSmartDrive({ callsign: 'Q4SMC', smartFastRateSec: SCALED_FAST_RATE_SEC })
    await waitForBeacons('Q4SMC', sentBeacons => sentBeacons.length >= 3)

    await app.phone.setPosition(DESTINATION)
    const beacons = await waitForBeacons('Q4SMC', sentBeacons => sentBeacons.at(-1).position.speedKmh === null)

    expect(beacons.at(-1).payload).toBe('=3745.00N/12215.00W[')
    await expect(app.getByText(/^Next beacon in (29|30)\smin$/)).toBeVisible()
  })
})

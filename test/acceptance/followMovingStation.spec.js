import { simulatorClient } from '../support/backend'
import { launchApp } from '../support/browser'
import { waitUntil } from '../support/waitUntil'

// Each test uses its own latitude, 20 minutes of arc apart, north of 25° N.
function reportPosition({ stationId, latMinutes }, lonMinutes, comment = '') {
  const line = `${stationId}>APRS,TCPIP*:!25${latMinutes}.00N/010${lonMinutes}.00E>090/043${comment}`
  return simulatorClient.injectLines([line])
}

async function followVehicle(vehicle) {
  const app = await launchApp()
  await app.map.moveCamera({ lat: 25 + vehicle.latMinutes / 60, lon: 10.25, zoom: 10 })
  await reportPosition(vehicle, 15)
  await app.map.tapFeature({ id: vehicle.stationId })
  await app.getByLabel('Follow').tap()
  return app
}

function waitForCameraLon(app, expectedLon) {
  return waitUntil(async () => Math.abs((await app.map.getCamera()).lon - expectedLon) < 0.001)
}

describe('following a moving station', () => {
  it('keeps it centered and draws its trail', async () => {
    const vehicle = { stationId: 'Q4MOV-1', latMinutes: 10 }
    const app = await followVehicle(vehicle)

    await reportPosition(vehicle, 18)
    await waitForCameraLon(app, 10.3)

    expect(await app.map.waitForFeature({ isLine: true })).toMatchObject({ sourceId: 'trails' })
  })

  it('does not move the camera after a pan', async () => {
    const vehicle = { stationId: 'Q4MOV-2', latMinutes: 30 }
    const app = await followVehicle(vehicle)
    await app.map.moveCamera({ lon: 10.27 })

    await reportPosition(vehicle, 18, 'past the oasis')

    await expect(app.getByText('past the oasis')).toBeVisible()
    await expect(app.getByRole('button', { name: /^Keep .* centred$/ })).toBeVisible()
    expect((await app.map.getCamera()).lon).toBeCloseTo(10.27, 3)
  })

  it('updates it in the Followed list while the map shows another continent', async () => {
    const vehicle = { stationId: 'Q4MOV-3', latMinutes: 50 }
    const app = await followVehicle(vehicle)
    await app.map.moveCamera({ lat: -25, lon: 130 })
    await expect(app.getByRole('button', { name: /^Keep .* centred$/ })).toBeVisible()
    await app.getByLabel('Map of stations').tap({ position: { x: 100, y: 200 } })
    await app.getByRole('tab', { name: 'Lists' }).tap()
    await app.getByRole('tab', { name: /^Followed/i }).tap()

    await reportPosition(vehicle, 18, 'almost home')

    await expect(app.getByText(/almost home/)).toBeVisible()
  })
})

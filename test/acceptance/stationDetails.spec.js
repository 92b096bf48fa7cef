import { getAdminFirestore, simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'
import { waitUntil } from '../support/waitUntil'

/** Transmits `lines`, then finds `stationId` through the search of the Lists tab and opens its page. */
async function openStationPage(stationId, lines) {
  const app = await launchApp({ permissions: GRANTED_PERMISSIONS })
  await simulatorClient.injectLines(lines)
  const packetQuery = getAdminFirestore().collection('packets').where('stationId', '==', stationId)
  await waitUntil(async () => (await packetQuery.get()).size === lines.length)

  await app.getByRole('tab', { name: 'Lists' }).tap()
  await app.getByRole('button', { name: 'Search stations' }).tap()
  await app.getByRole('searchbox').fill(stationId.toLowerCase())
  await app.getByText(stationId).tap()
  return app
}

it('shows the position report of a station on another continent', async () => {
  const line = 'Q8DTA-9>APRS,Q8DIG*,qAR,Q8GW-10:!4830.00N/01115.00E>090/043/A=001640heading home'

  const app = await openStationPage('Q8DTA-9', [line])

  await expect(app.getByLabel('Speed 80 km/h')).toBeVisible()
  await expect(app.getByLabel('Course 90° E')).toBeVisible()
  await expect(app.getByLabel('Altitude 500 m')).toBeVisible()
  await expect(app.getByText('heading home')).toBeVisible()
  await expect(app.getByText('Q8GW-10')).toBeVisible()
  await expect(app.getByText('JN58pm')).toBeVisible()
  await expect(app.getByText(line)).toBeVisible()
})

it('updates the weather card and its chart with a live report', async () => {
  const app = await openStationPage('Q8DTB-13', ['Q8DTB-13>APRS,TCPIP*:!4830.00N/01115.00E_200/010g018t-04h00b09985'])
  await expect(app.getByLabel('Humidity 100 %')).toBeVisible()

  await simulatorClient.injectLines(['Q8DTB-13>APRS,TCPIP*:!4830.00N/01115.00E_200/010g018t050h78b09985'])

  await expect(app.getByText('10.0°C')).toBeVisible()
  await expect(app.getByLabel(/^Temperature chart, from -20\.0\s°C to 10\.0\s°C$/)).toBeVisible()
})

it('shows telemetry with its names, units and scaling', async () => {
  const app = await openStationPage('Q8DTC-3', [
    'Q8DTC-3>APRS,TCPIP*::Q8DTC-3  :PARM.Battery,,,,,Door',
    'Q8DTC-3>APRS,TCPIP*::Q8DTC-3  :UNIT.V,,,,,open',
    'Q8DTC-3>APRS,TCPIP*::Q8DTC-3  :EQNS.0,0.1,1',
    'Q8DTC-3>APRS,TCPIP*:T#002,128,1,2,3,4,10000000'
  ])

  await expect(app.getByLabel('Battery 13.8 V')).toBeVisible()
  await expect(app.getByText('Door: open')).toBeVisible()
})

it('loads older packets at the end of the first page', async () => {
  const lines = Array.from({ length: 60 }, (_value, index) => `Q8DTD>APRS,TCPIP*:>report ${index}`)
  const app = await openStationPage('Q8DTD', lines)

  await app.getByText('Show older packets').evaluate(element => element.scrollIntoView())

  await expect(app.getByText('That’s every packet of the last 24 hours.')).toBeVisible()
})

it('extends the history to 7 days after a purchase', async () => {
  const app = await openStationPage('Q8DTE', ['Q8DTE>APRS,TCPIP*:>on the air'])

  await app.getByText('See 7 days of packets instead of 24 hours.').tap()
  await app.getByRole('button', { name: /^Subscribe/ }).tap()

  await expect(app.getByText('That’s every packet of the last 7 days.')).toBeVisible()
})

it('copies a raw packet', async () => {
  const line = 'Q8DTF>APRS,TCPIP*:>copy this'
  const app = await openStationPage('Q8DTF', [line])

  await app.getByText(line).tap()

  await expect(app.getByText('Copied')).toBeVisible()
  expect(await app.page.evaluate(() => window.widepath.services.device.clipboardText)).toBe(line)
})

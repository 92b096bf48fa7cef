import { simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'
import { waitUntil } from '../support/waitUntil'

const STATION_ID = 'Q7CAR-9'
const CAR_POSITION = { lat: 27, lon: 12 }
// 2.70 minutes of latitude are 5.0 km, and a further 0.16 minutes are 300 m.
const FIRST_LAT_MINUTES = '02.70'
const SECOND_LAT_MINUTES = '02.86'

function reportPosition(latMinutes) {
  return simulatorClient.injectLines([`${STATION_ID}>APRS,TCPIP*:!27${latMinutes}N/01200.00E>360/043`])
}

async function connectCar({ page }) {
  await page.setViewportSize({ width: 800, height: 480 })
  await page.evaluate(() => {
    const { services, showHeadUnit } = window.widepath
    services.car.headUnit.connect({ platform: 'android' })
    return showHeadUnit(services.car.headUnit)
  })
  return page.getByRole('region', { name: 'Car screen' })
}

async function getLineEndLatMinutes(app) {
  const features = await app.map.getFeatures()
  const lats = features
    .filter(feature => feature.sourceId === 'directLine')
    .flatMap(feature => feature.geometry.coordinates.map(([_lon, lat]) => lat))
  return ((Math.max(...lats) - CAR_POSITION.lat) * 60).toFixed(2).padStart(5, '0')
}

it('updates the route when the followed station that the car is guided to moves 300 m', async () => {
  const app = await launchApp({ permissions: GRANTED_PERMISSIONS, position: CAR_POSITION })
  await reportPosition(FIRST_LAT_MINUTES)
  await app.map.tapFeature({ id: STATION_ID })
  await app.getByLabel('Follow').tap()
  const carScreen = await connectCar(app)
  await carScreen.getByRole('button', { name: 'Followed' }).tap()
  await carScreen.getByRole('button', { name: STATION_ID }).tap()
  await expect(carScreen.getByText('5.0 km N')).toBeVisible()

  await reportPosition(SECOND_LAT_MINUTES)

  await expect(carScreen.getByText('5.3 km N')).toBeVisible()
  await waitUntil(async () => (await getLineEndLatMinutes(app)) === SECOND_LAT_MINUTES)
})

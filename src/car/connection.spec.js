import { buildVehicle, CAR_POSITION, startTestCar, waitForCar } from '../../test/support/car'
import { setConnected } from '../../test/support/map/mapFixtures'
import { i18n } from '../i18n'
import { startGuidance } from '../store/car'
import { updateSettings } from '../store/settings'

async function startGuidedCar(options) {
  const testCar = await startTestCar({ stations: [buildVehicle('Q2DEF-9', 5000)], ...options })
  testCar.store.dispatch(startGuidance('Q2DEF-9'))
  await waitForCar()
  return testCar
}

describe.each(['android', 'ios'])('a car on %s', platform => {
  it('shows the map template on a cold start', async () => {
    const { car } = await startTestCar({ platform })

    expect(car.getHeaderActionNames()).toEqual(['Nearby', 'Followed'])
    expect(car.getMapButtonNames()).toEqual(['pan', 'recenter', 'autoBeaconOff', 'sendBeacon'])
    expect(car.getAlert()).toBeNull()
  })

  it('loads the nearby stations on a cold start', async () => {
    const { car } = await startTestCar({ platform, stations: [buildVehicle('Q2DEF-9', 5000)] })

    await car.press('Nearby')

    expect(car.getRowTitles()).toEqual(['Q2DEF-9'])
  })

  it('releases the GPS and every station listener on a disconnect', async () => {
    const { car, services } = await startGuidedCar({ platform })

    await car.disconnect()

    expect(services.location.getWatchCount()).toBe(0)
    expect(services.stationFeed.getListenerCount()).toBe(0)
  })

  it('resumes guidance on a reconnect', async () => {
    const { car } = await startGuidedCar({ platform })
    await car.disconnect()

    await car.connect()

    expect(car.getCard()).toContain('Direct line to Q2DEF-9')
  })

  it('has no guidance on a reconnect after more than 30 minutes', async () => {
    const { car, headUnit } = await startGuidedCar({ platform })
    await car.disconnect()
    jest.setSystemTime(Date.now() + 31 * 60_000)

    await car.connect()

    expect(headUnit.getState().trip).toBeNull()
  })

  it('returns to the map on a reconnect', async () => {
    const { car, headUnit } = await startTestCar({ platform })
    await car.press('Nearby')
    await car.disconnect()

    await car.connect()

    expect(headUnit.getState().list).toBeNull()
    expect(car.getHeaderActionNames()).toEqual(['Nearby', 'Followed'])
  })
})

describe('status', () => {
  it('announces a denied location permission and keeps it in the header', async () => {
    const { car } = await startTestCar({ permissions: { location: 'blocked' } })

    expect(car.getAlert()).toEqual(['No location', 'Widepath isn’t allowed to use your location.'])
    expect(car.getHeaderActionNames()).toContain('No location')
  })

  it('announces a lost connection and keeps it in the header', async () => {
    const { car, services } = await startTestCar()

    setConnected(services, false)
    await waitForCar()

    expect(car.getAlert()).toEqual(['Offline', 'Positions may be out of date.'])
    expect(car.getHeaderActionNames()).toContain('Offline')
  })

  it('shows a missing GPS signal without an alert', async () => {
    const { car } = await startTestCar({ position: null })

    expect(car.getHeaderActionNames()).toContain('No GPS signal')
    expect(car.getAlert()).toBeNull()
  })

  it('removes the status on the first fix', async () => {
    const { car, driveTo } = await startTestCar({ position: null })

    await driveTo(CAR_POSITION)

    expect(car.getHeaderActionNames()).toEqual(['Nearby', 'Followed'])
  })
})

describe('settings', () => {
  it('applies a change of language to the map and to an open list', async () => {
    i18n.addResource('de', 'translation', 'car.actions.nearby', 'Umgebung')
    const { car, headUnit, store } = await startTestCar()
    await car.press('Nearby')

    store.dispatch(updateSettings({ language: 'de' }))
    await waitForCar()

    expect(headUnit.getState().list.title.text).toBe('Umgebung')
    expect(car.getHeaderActionNames()).toContain('Umgebung')
  })

  it('applies a change of units during guidance', async () => {
    const { car, store } = await startGuidedCar()

    store.dispatch(updateSettings({ units: 'imperial' }))
    await waitForCar()

    expect(car.getCard()).toEqual(['3.1 mi N', 'Direct line to Q2DEF-9', '50 mph · heard just now'])
    expect(car.getRemainingDistance()).toBe('3.1 mi')
  })
})

it('shows nothing of an incoming message', async () => {
  const { headUnit, services } = await startTestCar({ profile: { callsign: 'Q1ABC', ssid: 7 } })
  const screenBefore = headUnit.getState()

  services.inbox.addMessage({ sender: 'Q2DEF-9', addressee: 'Q1ABC-7', text: 'Meet at the bridge' })
  await waitForCar()

  expect(headUnit.getState()).toBe(screenBefore)
})

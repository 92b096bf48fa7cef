import { CAR_POSITION, startTestCar, waitForCar } from '../../test/support/car'
import { OPERATOR_PROFILE } from '../../test/support/createTestStore'
import { setConnected } from '../../test/support/map/mapFixtures'
import { selectBeaconMode, updateProfile } from '../store/profile'

const MANUAL_PROFILE = { ...OPERATOR_PROFILE, beaconMode: 'manual', hasDeclinedPrivacyZone: true }
const PRIVACY_ZONE_PROFILE = { ...MANUAL_PROFILE, privacyZone: { ...CAR_POSITION, radiusM: 500 } }

describe('one beacon', () => {
  it('is sent and confirmed', async () => {
    const { car, services } = await startTestCar({ profile: MANUAL_PROFILE })

    await car.press('sendBeacon')

    expect(services.outbox.getSubmittedLines()).toEqual([expect.stringMatching(/^Q1ABC-7>.*:=4830.00N.01115.00E/)])
    expect(car.getAlert()).toEqual(['Beacon sent', 'From Q1ABC-7'])
  })

  it('is not confirmed before the server has sent it', async () => {
    const { car, services } = await startTestCar({ profile: MANUAL_PROFILE })
    services.outbox.setAutoSend(false)

    await car.press('sendBeacon')

    expect(car.getAlert()).toContain('Sending your beacon…')
  })

  it('reports a failure on the server', async () => {
    const { car, services } = await startTestCar({ profile: MANUAL_PROFILE })
    services.outbox.setAutoSend(false)
    await car.press('sendBeacon')

    const [{ id }] = services.outbox.getSubmittedItems()
    services.outbox.updateDelivery(id, { status: 'failed', failureReason: 'loginRefused' })
    await waitForCar()

    expect(car.getAlert()).toEqual(['Beacon not sent', 'The APRS network didn’t accept your callsign.'])
  })

  it('waits for a connection while offline', async () => {
    const { car, services } = await startTestCar({ profile: MANUAL_PROFILE })
    setConnected(services, false)

    await car.press('sendBeacon')

    expect(car.getAlert()).toContain('Waiting for a connection')
  })

  it('waits for a GPS fix', async () => {
    const { car } = await startTestCar({ profile: MANUAL_PROFILE, position: null })

    await car.press('sendBeacon')

    expect(car.getAlert()).toContain('Getting your position…')
  })

  it.each([
    ['No callsign is set.', {}],
    ['Your licence isn’t confirmed.', { profile: { ...MANUAL_PROFILE, licenseConfirmed: false } }],
    ['The passcode is invalid.', { profile: { ...MANUAL_PROFILE, passcode: 1 } }],
    ['Your radio isn’t connected.', { profile: { ...MANUAL_PROFILE, transmitVia: 'rf' } }],
    ['Widepath isn’t allowed to use your location.', { profile: MANUAL_PROFILE, permissions: { location: 'blocked' } }]
  ])('is refused with "%s"', async (expectedReason, options) => {
    const { car, services } = await startTestCar(options)

    await car.press('sendBeacon')

    expect(car.getAlert()).toEqual(['Beacon not sent', expectedReason])
    expect(services.outbox.getSubmittedItems()).toEqual([])
  })

  it('is refused within 15 s of the previous one', async () => {
    const { car } = await startTestCar({ profile: MANUAL_PROFILE })
    await car.press('sendBeacon')

    await car.press('sendBeacon')

    expect(car.getAlert()).toEqual(['Beacon not sent', 'Beacons stay at least 15 seconds apart.'])
  })
})

describe.each([
  ['Send your position?', OPERATOR_PROFILE],
  ['Beacon from your privacy zone?', PRIVACY_ZONE_PROFILE]
])('the question "%s"', (expectedTitle, profile) => {
  it('comes before the beacon', async () => {
    const { car, services } = await startTestCar({ profile })

    await car.press('sendBeacon')

    expect(car.getAlert()).toContain(expectedTitle)
    expect(services.outbox.getSubmittedItems()).toEqual([])
  })

  it('sends the beacon on a confirmation', async () => {
    const { car } = await startTestCar({ profile })
    await car.press('sendBeacon')

    await car.press('Send')

    expect(car.getAlert()).toContain('Beacon sent')
  })

  it('sends nothing when Android Auto triggers the default action on a timeout', async () => {
    const { car, services } = await startTestCar({ profile })
    await car.press('sendBeacon')

    await jest.advanceTimersByTimeAsync(12_000)

    expect(car.getAlert()).toBeNull()
    expect(services.outbox.getSubmittedItems()).toEqual([])
  })
})

describe('automatic beacons', () => {
  it('turn on in the profile', async () => {
    const { car, store } = await startTestCar({ profile: MANUAL_PROFILE })

    await car.press('autoBeaconOff')

    expect(selectBeaconMode(store.getState())).toBe('smart')
    expect(car.getAlert()).toContain('Automatic beacons on')
  })

  it('turn off in the profile', async () => {
    const { car, store } = await startTestCar({ profile: { ...MANUAL_PROFILE, beaconMode: 'smart' } })

    await car.press('autoBeaconOn')

    expect(selectBeaconMode(store.getState())).toBe('manual')
    expect(car.getAlert()).toContain('Automatic beacons off')
  })

  it('show a change made in the profile', async () => {
    const { car, store } = await startTestCar({ profile: MANUAL_PROFILE })

    store.dispatch(updateProfile({ beaconMode: 'interval' }))
    await waitForCar()

    expect(car.getMapButtonNames()).toContain('autoBeaconOn')
  })

  it('stay off with the reason when transmitting is not allowed', async () => {
    const { car } = await startTestCar()

    await car.press('autoBeaconOff')

    expect(car.getAlert()).toEqual(['Automatic beacons stay off', 'No callsign is set.'])
    expect(car.getMapButtonNames()).toContain('autoBeaconOff')
  })

  it('turn on after a confirmation when no privacy zone has been offered', async () => {
    const { car } = await startTestCar({ profile: OPERATOR_PROFILE })
    await car.press('autoBeaconOff')

    await car.press('Turn on')

    expect(car.getMapButtonNames()).toContain('autoBeaconOn')
  })
})

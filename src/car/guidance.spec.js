import { buildVehicle, getPositionNorthOfCar, startTestCar, waitForCar } from '../../test/support/car'
import { setConnected } from '../../test/support/map/mapFixtures'
import { selectCarStations, startGuidance } from '../store/car'

async function startGuidanceTo(target, options) {
  const testCar = await startTestCar({
    stations: [target, buildVehicle('Q3GHI-9', 9000)],
    followedIds: [target.id],
    ...options
  })
  await testCar.car.press('Followed')
  await testCar.car.press(target.id)
  return testCar
}

describe('starting', () => {
  it('shows distance, bearing, speed and age on Android Auto', async () => {
    const { car } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))

    expect(car.getCard()).toEqual(['5.0 km N', 'Direct line to Q2DEF-9', '80 km/h · heard just now'])
  })

  it('leaves the distance to the estimates on CarPlay', async () => {
    const { car } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000), { platform: 'ios' })

    expect(car.getCard()).toEqual(['N', 'Direct line to Q2DEF-9', '80 km/h · heard just now'])
    expect(car.getRemainingDistance()).toBe('5 km')
  })

  it('estimates the time at 50 km/h along the direct line', async () => {
    const { headUnit } = await startGuidanceTo(buildVehicle('Q2DEF-9', 25_000))

    expect(headUnit.getState().destination.travelEstimates.timeRemaining.seconds).toBe(1800)
  })

  it('closes the list', async () => {
    const { headUnit } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))

    expect(headUnit.getState().list).toBeNull()
  })

  it('offers Open in Maps without a location permission', async () => {
    const { car } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000), { permissions: { location: 'blocked' } })

    expect(car.getCard()).toBeNull()
    expect(car.getHeaderActionNames()).toContain('Open in Maps')
  })
})

describe('rerouting', () => {
  it('keeps the route after a move of 150 m', async () => {
    const { car, reportStation } = await startGuidanceTo(buildVehicle('Q2DEF-9', 500))

    await reportStation(buildVehicle('Q2DEF-9', 650))

    expect(car.getRemainingDistance()).toBe('500 m')
  })

  it('moves the marker after a move of 150 m', async () => {
    const { store, reportStation } = await startGuidanceTo(buildVehicle('Q2DEF-9', 500))

    await reportStation(buildVehicle('Q2DEF-9', 650))

    const expectedMarker = expect.objectContaining({ id: 'Q2DEF-9', ...getPositionNorthOfCar(650) })
    expect(selectCarStations(store.getState())).toContainEqual(expectedMarker)
  })

  it('reroutes after two moves of 150 m in one direction', async () => {
    const { car, reportStation } = await startGuidanceTo(buildVehicle('Q2DEF-9', 500))

    await reportStation(buildVehicle('Q2DEF-9', 650))
    await reportStation(buildVehicle('Q2DEF-9', 800))

    expect(car.getRemainingDistance()).toBe('800 m')
  })

  it('reroutes within the same navigation session', async () => {
    const { headUnit, reportStation } = await startGuidanceTo(buildVehicle('Q2DEF-9', 500), { platform: 'ios' })

    await reportStation(buildVehicle('Q2DEF-9', 800))

    expect(headUnit.getState().startedTripCount).toBe(1)
  })

  it('reroutes after a shorter move once the car is at the end of the route', async () => {
    const { car, reportStation, driveTo } = await startGuidanceTo(buildVehicle('Q2DEF-9', 500))
    await reportStation(buildVehicle('Q2DEF-9', 650))

    await driveTo(getPositionNorthOfCar(500))

    expect(car.getRemainingDistance()).toBe('150 m')
  })

  it('follows a target that is neither followed nor within the Nearby radius', async () => {
    const { car, store, reportStation } = await startTestCar({ stations: [buildVehicle('Q2DEF-9', 5000)] })
    store.dispatch(startGuidance('Q2DEF-9'))
    await waitForCar()

    await reportStation(buildVehicle('Q2DEF-9', 900_000))

    expect(car.getRemainingDistance()).toBe('900 km')
  })
})

describe('position age', () => {
  it('warns when a moving target has been silent for 10 minutes', async () => {
    const { car } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000, { lastHeardAt: Date.now() - 9 * 60_000 }))

    await jest.advanceTimersByTimeAsync(60_000)

    expect(car.getAlert()).toEqual(['Old position', 'Q2DEF-9 may no longer be there.'])
    expect(car.getCard()).toContain('Old position · 10 min ago')
  })

  it('does not warn of a parked target that reported 30 minutes ago', async () => {
    const target = buildVehicle('Q2DEF-9', 5000, { speedKmh: 0, lastHeardAt: Date.now() - 30 * 60_000 })

    const { car } = await startGuidanceTo(target)

    expect(car.getCard()).toContain('Heard 30 min ago')
  })

  it('removes the warning on the next position', async () => {
    const target = buildVehicle('Q2DEF-9', 5000, { lastHeardAt: Date.now() - 30 * 60_000 })
    const { car, reportStation } = await startGuidanceTo(target)

    await reportStation(buildVehicle('Q2DEF-9', 5050))

    expect(car.getCard()).toContain('80 km/h · heard just now')
  })

  it('says on the card that the app is offline', async () => {
    const { car, services } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))

    setConnected(services, false)
    await waitForCar()

    expect(car.getCard()).toContain('Offline · Heard just now')
  })
})

describe('arriving', () => {
  it('ends guidance within 100 m of a parked target', async () => {
    const { car, driveTo } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000, { speedKmh: 0 }))

    await driveTo(getPositionNorthOfCar(4920))

    expect(car.getAlert()).toEqual(['You have arrived', 'Q2DEF-9 last reported from here.'])
    expect(car.getCard()).toBeNull()
  })

  it('continues guidance on reaching a moving target', async () => {
    const { car, driveTo } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))

    await driveTo(getPositionNorthOfCar(4920))

    expect(car.getAlert()).toContain('You have reached Q2DEF-9')
    expect(car.getRemainingDistance()).toBe('80 m')
  })

  it('announces only once in a convoy', async () => {
    const { car, driveTo, reportStation } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))
    await driveTo(getPositionNorthOfCar(4920))
    await car.press('Continue')

    await reportStation(buildVehicle('Q2DEF-9', 6500))
    await driveTo(getPositionNorthOfCar(6450))

    expect(car.getAlert()).toBeNull()
  })
})

describe('stopping', () => {
  it('ends the navigation session on the stop button', async () => {
    const { car, headUnit } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))

    await car.press('stopGuidance')

    expect(headUnit.getState().trip).toBeNull()
  })

  it('ends guidance when another app starts to navigate', async () => {
    const { car, headUnit } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))

    headUnit.cancelNavigation()
    await waitForCar()

    expect(car.getHeaderActionNames()).toEqual(['Nearby', 'Followed'])
  })

  it('ends guidance to an object that its owner kills', async () => {
    const { car, reportStation } = await startGuidanceTo(buildVehicle('AID 2', 5000, { ownerCallsign: 'Q2DEF' }))

    await reportStation(buildVehicle('AID 2', 5000, { ownerCallsign: 'Q2DEF', isKilled: true }))

    expect(car.getAlert()).toEqual(['Guidance ended', 'AID 2 was removed by its owner.'])
  })

  it.each(['android', 'ios'])('changes the target on %s', async platform => {
    const { car } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000), { platform })

    await car.press('Nearby')
    await car.press('Q3GHI-9')

    expect(car.getCard()).toContain('Direct line to Q3GHI-9')
  })
})

describe('Open in Maps', () => {
  it.each([
    ['android', 'geo:48.50585,11.25000?q=48.50585,11.25000'],
    ['ios', 'https://maps.apple.com/?daddr=48.50585,11.25000']
  ])('passes the latest position, not the routed one, on %s', async (platform, expectedUrl) => {
    const { car, headUnit, reportStation } = await startGuidanceTo(buildVehicle('Q2DEF-9', 500), { platform })
    await reportStation(buildVehicle('Q2DEF-9', 650))

    await car.press('Open in Maps')

    expect(headUnit.getState().openedUrl).toBe(expectedUrl)
  })

  it('reports a refusal by the car', async () => {
    const { car, headUnit } = await startGuidanceTo(buildVehicle('Q2DEF-9', 5000))
    headUnit.updateState({ hasMapsApp: false })

    await car.press('Open in Maps')

    expect(car.getAlert()).toContain('Maps didn’t open')
  })
})

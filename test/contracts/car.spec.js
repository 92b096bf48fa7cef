import { NativeModules, Platform } from 'react-native'

import { createFakeCarHost } from '../../dev/fakes/car'
import { createHeadUnit } from '../../dev/fakes/headUnit/createHeadUnit'
import { createCarHost } from '../../src/services/car'
import { attachHeadUnit } from '../support/car/nitroModulesMock'

jest.mock('react-native-nitro-modules', () => require('../support/car/nitroModulesMock'))

const MAP_CONFIG = { component: () => null, onStopNavigation: () => {} }
const ALERT = { title: { text: 'Beacon sent' }, primaryAction: { title: 'OK', onPress: () => {} }, durationMs: 5000 }

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs)

function setUpAdapter(platform) {
  const headUnit = createHeadUnit()
  attachHeadUnit(headUnit)
  jest.replaceProperty(Platform, 'OS', platform)
  NativeModules.WidepathCar = { openUrl: headUnit.openUrl }
  return { car: createCarHost(), headUnit }
}

function setUpFake() {
  const car = createFakeCarHost()
  return { car, headUnit: car.headUnit }
}

function buildNavigation(tripId, distanceM = 500) {
  const travelEstimates = {
    distanceRemaining: { value: distanceM, unit: 'meters' },
    timeRemaining: { seconds: 60, timezone: 'UTC' }
  }
  const point = { latitude: 48.5, longitude: 11.25, name: tripId, travelEstimates }
  const maneuver = { type: 'message', title: tripId, cardBackgroundColor: '#000000' }
  return { tripId, origin: point, destination: point, maneuver }
}

function buildList(rowTitle, { duration = 60, onPopped = () => {} } = {}) {
  const row = { type: 'text', title: { text: rowTitle }, detailedText: { text: '{duration}', duration } }
  return { title: { text: 'Nearby' }, sections: { type: 'default', items: [row] }, onPopped }
}

describe.each([
  ['adapter', 'android', setUpAdapter],
  ['adapter', 'ios', setUpAdapter],
  ['fake', 'android', setUpFake],
  ['fake', 'ios', setUpFake]
])('car %s on %s', (_name, platform, setUp) => {
  async function openSession() {
    const { car, headUnit } = setUp(platform)
    const listener = { onInsetsChange: jest.fn(), onError: jest.fn() }
    headUnit.connect({ platform })
    const session = car.openSession(MAP_CONFIG, listener)
    await advanceTime(0)

    function callSession(methodName, value) {
      session[methodName](value)
      return advanceTime(0)
    }
    return { car, headUnit, session, callSession, ...listener }
  }

  it('reports an existing connection and each change of it', () => {
    const { car, headUnit } = setUp(platform)
    const onChange = jest.fn()
    headUnit.connect({ platform })

    car.subscribe(onChange)
    headUnit.disconnect()
    headUnit.connect()

    expect(onChange.mock.calls).toEqual([[true], [false], [true]])
  })

  it('names the platform', async () => {
    const { car } = await openSession()

    expect(car.getPlatform()).toBe(platform)
  })

  it('reports the insets of the map', async () => {
    const { headUnit, onInsetsChange } = await openSession()

    headUnit.updateState({ insets: { top: 44, right: 0, bottom: 0, left: 200 } })

    expect(onInsetsChange).toHaveBeenLastCalledWith({ top: 44, right: 0, bottom: 0, left: 200 })
  })

  it('gives each alert a new id', async () => {
    const { headUnit, callSession } = await openSession()

    await callSession('showAlert', ALERT)
    await callSession('showAlert', ALERT)

    expect(headUnit.getState().alert).toMatchObject({ id: 2, title: { text: 'Beacon sent' } })
  })

  it('updates the estimates of a trip without restarting it or repeating its maneuver', async () => {
    const { headUnit, callSession } = await openSession()
    await callSession('setNavigation', buildNavigation('Q2DEF', 500))
    const { maneuver } = headUnit.getState()

    await callSession('setNavigation', buildNavigation('Q2DEF', 800))

    expect(headUnit.getState().destination.travelEstimates.distanceRemaining.value).toBe(800)
    expect(headUnit.getState().startedTripCount).toBe(1)
    expect(headUnit.getState().maneuver).toBe(maneuver)
  })

  it('starts no trip within 500 ms of the previous one', async () => {
    const { headUnit, callSession } = await openSession()
    await callSession('setNavigation', buildNavigation('Q2DEF'))

    await callSession('setNavigation', buildNavigation('Q3GHI'))
    await advanceTime(499)

    expect(headUnit.getState().trip).toBeNull()
  })

  it('starts only the last of several trips requested during the restart delay', async () => {
    const { headUnit, callSession } = await openSession()
    await callSession('setNavigation', buildNavigation('Q2DEF'))

    await callSession('setNavigation', buildNavigation('Q3GHI'))
    await callSession('setNavigation', buildNavigation('Q4JKL'))
    await advanceTime(500)

    expect(headUnit.getState()).toMatchObject({ trip: { id: 'Q4JKL' }, startedTripCount: 2 })
  })

  it('refreshes a placeholder within the same list template', async () => {
    const { headUnit, callSession } = await openSession()
    await callSession('setList', buildList('Q2DEF', { duration: 60 }))
    const { template } = headUnit.getState().list

    await callSession('setList', buildList('Q2DEF', { duration: 120 }))

    expect(headUnit.getState().list.template).toBe(template)
    expect(headUnit.getState().list.sections.items[0].detailedText.duration).toBe(120)
  })

  it('stays within the step limit when the text of a list changes often', async () => {
    const { headUnit, callSession } = await openSession()

    for (const rowTitle of 'ABCDEFG') await callSession('setList', buildList(rowTitle))

    expect(headUnit.getState().list.sections.items[0].title.text).toBe('G')
  })

  it('does not report a pop that it requested', async () => {
    const { headUnit, callSession } = await openSession()
    const onPopped = jest.fn()
    await callSession('setList', buildList('Q2DEF', { onPopped }))

    await callSession('setList', null)

    expect(headUnit.getState().list).toBeNull()
    expect(onPopped).not.toHaveBeenCalled()
  })

  it('drops the calls that are pending on a disconnect', async () => {
    const { headUnit, session, onError } = await openSession()

    session.showAlert(ALERT)
    headUnit.disconnect()
    await advanceTime(0)

    expect(onError).not.toHaveBeenCalled()
  })

  it('reports a refused call and continues with the next', async () => {
    const { headUnit, callSession, onError } = await openSession()
    console.error.mockImplementationOnce(() => {})

    await callSession('setMapButtons', [])
    await callSession('showAlert', ALERT)

    expect(onError).toHaveBeenCalledWith(new Error('mapButtons must have 1 to 4 items, received 0'))
    expect(headUnit.getState().alert).not.toBeNull()
  })

  it('opens a URL on the car', async () => {
    const { car, headUnit } = await openSession()

    await car.openUrl('geo:48.5,11.25')

    expect(headUnit.getState().openedUrl).toBe('geo:48.5,11.25')
  })

  it('rejects a URL without a connected car', async () => {
    const { car } = setUp(platform)

    await expect(car.openUrl('geo:48.5,11.25')).rejects.toMatchObject({ code: 'disconnected' })
  })
})

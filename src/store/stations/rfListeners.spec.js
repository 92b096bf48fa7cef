import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { acquireStation, isStationMuted, selectAllStations, selectStationById } from '.'
import { createTestStore } from '../../../test/support/createTestStore'
import { buildStation, receiveRfLine, waitForBatch } from '../../../test/support/map/mapFixtures'

const POSITION_A = 'Q2DEF-9>APRS,WIDE1-1:!4830.00N/01115.00E>'
const POSITION_B = 'Q2DEF-9>APRS,WIDE1-1:!4845.00N/01115.00E>'

async function openStation() {
  const { store, services } = await createTestStore()
  store.dispatch(acquireStation('Q2DEF-9'))
  await waitForBatch()
  return {
    store,
    getStation: () => selectStationById(store.getState(), 'Q2DEF-9'),
    receiveInternetLine(line, receivedAt) {
      services.stationFeed.receiveLine(line, receivedAt)
      return waitForBatch()
    }
  }
}

describe('RF packets', () => {
  it('create a station with source rf', async () => {
    const { store, getStation } = await openStation()

    receiveRfLine(store, POSITION_A)

    expect(getStation()).toMatchObject({ lat: 48.5, lon: 11.25, source: 'rf' })
  })

  it('are dropped when digipeated within 30 s', async () => {
    const { store, getStation } = await openStation()
    receiveRfLine(store, POSITION_A)
    await jest.advanceTimersByTimeAsync(2000)

    receiveRfLine(store, POSITION_A.replace('WIDE1-1', 'Q3DIG*'))

    expect(getStation().path).toBe('WIDE1-1')
  })

  it('mark the station rf when the internet copy came first', async () => {
    const { store, getStation, receiveInternetLine } = await openStation()
    await receiveInternetLine(POSITION_A)

    receiveRfLine(store, POSITION_A)

    expect(getStation().source).toBe('rf')
  })

  it('do not move a station back to a delayed position', async () => {
    const { store, getStation } = await openStation()
    receiveRfLine(store, POSITION_A)
    await jest.advanceTimersByTimeAsync(60_000)
    receiveRfLine(store, POSITION_B)
    await jest.advanceTimersByTimeAsync(3000)

    receiveRfLine(store, POSITION_A)

    expect(getStation().lat).toBe(48.75)
  })

  it('do not list a station that only a telemetry definition names', async () => {
    const { store } = await openStation()

    receiveRfLine(store, 'Q3GHI>APRS::Q2DEF-9  :PARM.Battery')

    expect(selectAllStations(store.getState()).map(station => station.id)).toEqual(['Q3GHI'])
  })
})

describe('the server copy of an RF station', () => {
  it('does not replace a newer RF position', async () => {
    const { store, getStation, receiveInternetLine } = await openStation()
    receiveRfLine(store, POSITION_B)

    await receiveInternetLine(POSITION_A, Date.now() - MINUTE_MS)

    expect(getStation()).toMatchObject({ lat: 48.75, source: 'rf' })
  })

  it('adds a newer status without restoring its older position', async () => {
    const { store, getStation, receiveInternetLine } = await openStation()
    await receiveInternetLine(POSITION_A)
    receiveRfLine(store, POSITION_B)
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)

    await receiveInternetLine('Q2DEF-9>APRS:>at the summit')

    expect(getStation()).toMatchObject({ lat: 48.75, statusText: 'at the summit' })
  })

  it('does not move it back to a position that an iGate delayed', async () => {
    const { store, getStation, receiveInternetLine } = await openStation()
    receiveRfLine(store, POSITION_A)
    await jest.advanceTimersByTimeAsync(60_000)
    receiveRfLine(store, POSITION_B)
    await jest.advanceTimersByTimeAsync(3000)

    await receiveInternetLine(POSITION_A)

    expect(getStation().lat).toBe(48.75)
  })

  it('keeps source rf for the gated copy of the same packet', async () => {
    const { store, getStation, receiveInternetLine } = await openStation()
    receiveRfLine(store, POSITION_A)
    await jest.advanceTimersByTimeAsync(2000)

    await receiveInternetLine(POSITION_A)

    expect(getStation().source).toBe('rf')
  })

  it('has source internet once the radio no longer receives the station', async () => {
    const { store, getStation, receiveInternetLine } = await openStation()
    receiveRfLine(store, POSITION_A)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    await receiveInternetLine(POSITION_B)

    expect(getStation()).toMatchObject({ lat: 48.75, source: 'internet' })
  })
})

describe('isStationMuted', () => {
  it.each([
    { source: 'internet', ageHours: 1.9, isOffline: false, expected: false },
    { source: 'internet', ageHours: 2.1, isOffline: false, expected: true },
    { source: 'internet', ageHours: 0, isOffline: true, expected: true },
    { source: 'rf', ageHours: 0, isOffline: true, expected: false },
    { source: 'rf', ageHours: 2.1, isOffline: true, expected: true }
  ])(
    'is $expected for source $source at $ageHours h, offline $isOffline',
    ({ source, ageHours, isOffline, expected }) => {
      const station = buildStation({ id: 'Q2DEF', source })

      expect(isStationMuted(station, { now: Date.now() + ageHours * HOUR_MS, isOffline })).toBe(expected)
    }
  )
})

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { acquireTrail, selectTelemetrySamples, selectTrail, selectWeatherSamples } from '.'
import { createTestStore } from '../../../test/support/createTestStore'
import { buildStatusLine, openHistory, STATION_ID } from '../../../test/support/history/historyFixtures'
import { receiveRfLine } from '../../../test/support/map/mapFixtures'

const WEST_LINE = 'Q2DEF-9>APRS:!4830.00N/01115.00E>090/043'
const EAST_LINE = 'Q2DEF-9>APRS:!4830.00N/01130.00E>090/043'

/** Starts a store whose server holds `[line, ageMs]` pairs, and acquires the station's trail and history. */
async function openStation(linesWithAges) {
  const { store, services } = await createTestStore()
  for (const [line, ageMs] of linesWithAges) services.stationFeed.receiveLine(line, Date.now() - ageMs)
  store.dispatch(acquireTrail(STATION_ID))
  await openHistory(store)
  return { store, services }
}

const getTrail = store => selectTrail(store.getState(), STATION_ID)
const getLongitudes = store => getTrail(store).map(position => position.lon)

describe('selectTrail', () => {
  it('lists the positions oldest first', async () => {
    const { store } = await openStation([
      [WEST_LINE, MINUTE_MS],
      [EAST_LINE, 0]
    ])

    expect(getTrail(store)).toEqual([
      { lat: 48.5, lon: 11.25 },
      { lat: 48.5, lon: 11.5 }
    ])
  })

  it('ignores a delayed copy of an earlier position', async () => {
    const { store } = await openStation([
      [WEST_LINE, 63 * SECOND_MS],
      [EAST_LINE, 3 * SECOND_MS],
      [WEST_LINE, 0]
    ])

    expect(getLongitudes(store)).toEqual([11.25, 11.5])
  })

  it('returns to an earlier position after more than 5 minutes', async () => {
    const { store } = await openStation([
      [WEST_LINE, 20 * MINUTE_MS],
      [EAST_LINE, 10 * MINUTE_MS],
      [WEST_LINE, 0]
    ])

    expect(getLongitudes(store)).toEqual([11.25, 11.5, 11.25])
  })

  it('has one position for a fixed station', async () => {
    const { store } = await openStation([
      [WEST_LINE, HOUR_MS],
      [WEST_LINE, 0]
    ])

    expect(getLongitudes(store)).toEqual([11.25])
  })

  it('omits a position older than 6 hours', async () => {
    const { store } = await openStation([
      [WEST_LINE, 7 * HOUR_MS],
      [EAST_LINE, 0]
    ])

    expect(getLongitudes(store)).toEqual([11.5])
  })

  it('continues with a position that the radio hears', async () => {
    const { store } = await openStation([[WEST_LINE, MINUTE_MS]])

    receiveRfLine(store, EAST_LINE)

    expect(getLongitudes(store)).toEqual([11.25, 11.5])
  })

  it('keeps its identity when another station is heard', async () => {
    const { store } = await openStation([[WEST_LINE, MINUTE_MS]])
    const trail = getTrail(store)

    receiveRfLine(store, 'Q3GHI>APRS:!4830.00N/01100.00E-')

    expect(getTrail(store)).toBe(trail)
  })
})

describe('chart samples', () => {
  const buildWeatherLine = tempF => `Q2DEF-9>APRS:!4830.00N/01115.00E_200/010g018t0${tempF}`
  const getWeatherSamples = store => selectWeatherSamples(store.getState(), STATION_ID)

  it('lists only the weather reports, oldest first', async () => {
    const { store } = await openStation([
      [buildWeatherLine(32), HOUR_MS],
      [buildStatusLine('hello'), MINUTE_MS],
      [buildWeatherLine(50), 0]
    ])

    expect(getWeatherSamples(store).map(sample => sample.report.tempC)).toEqual([0, 10])
  })

  it('does not decode a known packet again when a new one arrives', async () => {
    const { store, services } = await openStation([[buildWeatherLine(32), HOUR_MS]])
    const { report } = getWeatherSamples(store)[0]

    services.stationFeed.receiveLine(buildWeatherLine(50))

    expect(getWeatherSamples(store)[0].report).toBe(report)
  })

  it('includes the telemetry in a position comment', async () => {
    const { store } = await openStation([
      ['Q2DEF-9>APRS:T#001,7', MINUTE_MS],
      [`${WEST_LINE}|!#!*|`, 0]
    ])

    const samples = selectTelemetrySamples(store.getState(), STATION_ID)

    expect(samples.map(sample => sample.report.analog[0])).toEqual([7, 9])
  })
})

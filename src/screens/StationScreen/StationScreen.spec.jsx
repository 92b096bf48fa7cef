import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { DAY_MS, HOUR_MS, SECOND_MS } from '@widepath/domain'

import { failStationQueries } from '../../../dev/fakes/failStationQueries'
import { grantPremium } from '../../../dev/fakes/grantPremium'
import { receiveRfLine, setConnected } from '../../../test/support/map/mapFixtures'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectFollowedIds } from '../../store/follows'
import { selectSelectedStationId } from '../../store/map'
import { setIsCarConnected } from '../../store/runtime'
import { spellCallsign } from '../../tools/spellCallsign'

const CAR_LINE = 'Q2DEF-9>APRS,Q3DIG*,qAR,Q3GW-10:!4830.00N/01115.00E>090/043/A=001640heading home'
const OBJECT_PAGE = { stationId: 'AID 3', lines: ['Q2DEF>APRS:;AID 3    *081200z4830.00N/01115.00E+water'] }
const BALLOON_LINES = ['Q2DEF-9>APRS:!4830.00N/01115.00EO/A=010000', 'Q2DEF-9>APRS:!4830.00N/01115.00EO/A=011000']
const WEATHER_LINES = [
  'Q2DEF-9>APRS:!4830.00N/01115.00E_090/005g008t032r000p000h90b09900',
  'Q2DEF-9>APRS:!4830.00N/01115.00E_200/010g018t050r010p050h78b09980'
]
const TELEMETRY_LINES = [
  'Q2DEF-9>APRS::Q2DEF-9  :PARM.Battery,,,,,Door,Fan',
  'Q2DEF-9>APRS::Q2DEF-9  :UNIT.V,,,,,open',
  'Q2DEF-9>APRS::Q2DEF-9  :EQNS.0,0.1,1',
  'Q2DEF-9>APRS:T#001,110,1,2,3,4,00000000',
  'Q2DEF-9>APRS:T#002,128,1,2,3,4,10000000'
]

/** Opens the page of `stationId`. The server holds `lines`, `intervalMs` apart and ending now. */
async function renderStation({
  stationId = 'Q2DEF-9',
  lines = [CAR_LINE],
  intervalMs = HOUR_MS,
  arrange,
  ...options
} = {}) {
  const app = await renderApp({
    route: { name: 'Station', params: { stationId } },
    arrange({ store, services }) {
      const firstReceivedAt = Date.now() - (lines.length - 1) * intervalMs
      lines.forEach((line, index) => services.stationFeed.receiveLine(line, firstReceivedAt + index * intervalMs))
      arrange?.({ store, services })
    },
    ...options
  })
  await advanceTime(SECOND_MS)
  return app
}

const getButton = name => screen.getByRole('button', { name })
const getTitle = stationId => screen.getByRole('heading', { name: spellCallsign(stationId) })

describe('details', () => {
  it('shows speed, course, altitude and comment', async () => {
    await renderStation()

    expect(screen.getByLabelText('Speed 80 km/h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Course 90° E')).toBeOnTheScreen()
    expect(screen.getByLabelText('Altitude 500 m')).toBeOnTheScreen()
    expect(screen.getByText('heading home')).toBeOnTheScreen()
  })

  it('shows the distance and bearing from the user', async () => {
    await renderStation({ permissions: { location: 'granted' }, position: { lat: 48.4, lon: 11.25 } })

    expect(screen.getByText('11.1 km N · heard a few seconds ago')).toBeOnTheScreen()
  })

  it('offers the location permission instead of a distance', async () => {
    await renderStation()

    expect(screen.getByText('Heard a few seconds ago')).toBeOnTheScreen()
    expect(getButton(/Allow location/)).toBeOnTheScreen()
  })

  it('shows the climb rate of a balloon', async () => {
    await renderStation({ lines: BALLOON_LINES, intervalMs: 60 * SECOND_MS })

    expect(screen.getByLabelText('Climb rate 5.1 m/s')).toBeOnTheScreen()
  })

  it('charts the altitude of a balloon', async () => {
    await renderStation({ lines: BALLOON_LINES })

    expect(screen.getByLabelText('Altitude chart, from 3,048 m to 3,353 m')).toBeOnTheScreen()
  })

  it('labels an ambiguous position as approximate, with fewer digits', async () => {
    await renderStation({ lines: ['Q2DEF-9>APRS:!483 .  N/0111 .  E-'] })

    expect(getButton(/Approximate position/)).toHaveTextContent(/48\.6, 11\.3/)
    expect(screen.getByText('JN58')).toBeOnTheScreen()
  })

  it('shows the age of a position that is older than the last packet', async () => {
    await renderStation({ lines: [CAR_LINE, 'Q2DEF-9>APRS:>parked'], intervalMs: 3 * HOUR_MS })

    expect(screen.getByText('Reported 3 hours ago')).toBeOnTheScreen()
  })

  it('has a page without directions for a station without a position', async () => {
    await renderStation({ lines: ['Q2DEF-9>APRS:>no GPS yet'] })

    expect(screen.getByText('no GPS yet')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen()
  })
})

describe('actions', () => {
  it('follows the station', async () => {
    const { store, user } = await renderStation()

    await user.press(getButton('Follow'))

    expect(selectFollowedIds(store.getState())).toEqual(['Q2DEF-9'])
  })

  it('opens the position in the system maps', async () => {
    const { services, user } = await renderStation()

    await user.press(getButton('Directions'))

    expect(services.device.openedUrls).toEqual(['geo:48.50000,11.25000?q=48.50000,11.25000'])
  })

  it('opens the conversation with the owner of an object', async () => {
    const { user } = await renderStation(OBJECT_PAGE)

    await user.press(getButton('Message owner'))

    expect(getTitle('Q2DEF')).toBeOnTheScreen()
  })

  it('offers guidance while a car is connected', async () => {
    const { store } = await renderStation()

    await act(async () => store.dispatch(setIsCarConnected(true)))

    expect(getButton('Send to car')).toBeOnTheScreen()
  })

  it('selects the station on the map', async () => {
    const { store, user } = await renderStation()

    await user.press(getButton('Show on map'))

    expect(selectSelectedStationId(store.getState())).toBe('Q2DEF-9')
  })

  it.each([
    [/Coordinates/, '48.50000, 11.25000'],
    [/Maidenhead locator/, 'JN58pm'],
    [/Position · Internet/, CAR_LINE]
  ])('copies the text of the row %s', async (name, expectedText) => {
    const { services, user } = await renderStation()

    await user.press(getButton(name))

    expect(services.device.clipboardText).toBe(expectedText)
  })

  it.each([
    ['a digipeater', 'Q3DIG', {}],
    ['the gateway', 'Q3GW-10', {}],
    ['another SSID', 'Q2DEF-7', { lines: ['Q2DEF-7>APRS:>handheld', CAR_LINE] }],
    ['the owner', 'Q2DEF', OBJECT_PAGE]
  ])('opens the page of %s', async (_title, stationId, options) => {
    const { user } = await renderStation(options)

    await user.press(screen.getByText(stationId))

    expect(getTitle(stationId)).toBeOnTheScreen()
  })
})

describe('weather', () => {
  it('shows the latest report', async () => {
    await renderStation({ lines: WEATHER_LINES })

    expect(screen.getByText('10.0°C')).toBeOnTheScreen()
    expect(screen.getByLabelText('Wind 16 km/h SSW Gusts 29 km/h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Pressure 998 hPa')).toBeOnTheScreen()
    expect(screen.getByLabelText('Rain, 24 h 12.7 mm')).toBeOnTheScreen()
  })

  it('omits the sensors that the station lacks', async () => {
    await renderStation({ lines: ['Q2DEF-9>APRS:!4830.00N/01115.00E_.../...g...t050h..b10120'] })

    expect(screen.getByText('10.0°C')).toBeOnTheScreen()
    expect(screen.queryByLabelText(/^(Wind|Humidity|Rain)/)).not.toBeOnTheScreen()
  })

  it('charts the temperature in the chosen units', async () => {
    await renderStation({ lines: WEATHER_LINES, settings: { units: 'imperial' } })

    expect(screen.getByLabelText('Temperature chart, from 32.0 °F to 50.0 °F')).toBeOnTheScreen()
  })

  it('charts reports beyond the first page of packets', async () => {
    await renderStation({ lines: [WEATHER_LINES[0], ...Array(80).fill(WEATHER_LINES[1])], intervalMs: HOUR_MS / 6 })

    expect(screen.getByLabelText('Temperature chart, from 0.0 °C to 10.0 °C')).toBeOnTheScreen()
  })

  it('charts the value of the selected tab', async () => {
    const { user } = await renderStation({ lines: WEATHER_LINES })

    await user.press(screen.getByRole('tab', { name: 'Humidity' }))

    expect(screen.getByLabelText('Humidity chart, from 78 % to 90 %')).toBeOnTheScreen()
  })

  it('shows the report under a touch of the chart', async () => {
    await renderStation({ lines: WEATHER_LINES })
    const chart = screen.getByLabelText(/^Temperature chart/)
    const plot = chart.find(element => element.props.onResponderGrant)

    fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 0 } })

    expect(within(chart).getByText(/^0\.0 °C · /)).toBeOnTheScreen()
  })
})

describe('telemetry', () => {
  it('shows named and scaled values and bits', async () => {
    await renderStation({ lines: TELEMETRY_LINES })

    expect(screen.getByLabelText('Battery 13.8 V')).toBeOnTheScreen()
    expect(screen.getByLabelText('Channel 2 1')).toBeOnTheScreen()
    expect(screen.getByText('Door: open')).toBeOnTheScreen()
    expect(screen.getByText('Fan: off')).toBeOnTheScreen()
  })

  it('offers premium instead of charts on the free plan', async () => {
    await renderStation({ lines: TELEMETRY_LINES })

    expect(getButton(/Chart every channel/)).toBeOnTheScreen()
    expect(screen.queryByLabelText(/ chart, /)).not.toBeOnTheScreen()
  })

  it('charts every channel on the premium plan', async () => {
    await renderStation({ lines: TELEMETRY_LINES, arrange: grantPremium })

    expect(screen.getAllByLabelText(/ chart, /)).toHaveLength(5)
  })

  it('charts frames older than a day in the 7-day range', async () => {
    const { user } = await renderStation({ lines: TELEMETRY_LINES, intervalMs: 1.5 * DAY_MS, arrange: grantPremium })

    await user.press(screen.getByRole('tab', { name: '7 days' }))

    expect(screen.getByLabelText('Battery chart, from 12 V to 13.8 V')).toBeOnTheScreen()
  })
})

describe('states', () => {
  it('shows a skeleton until the server responds', async () => {
    await renderStation({ arrange: ({ services }) => services.stationFeed.setResponding(false) })

    expect(screen.getByRole('progressbar')).toBeOnTheScreen()
  })

  it('explains an unknown station', async () => {
    await renderStation({ lines: [] })

    expect(screen.getByRole('heading', { name: 'Not heard recently' })).toBeOnTheScreen()
  })

  it('explains a station that is not cached while offline', async () => {
    await renderStation({ arrange: ({ services }) => setConnected(services, false) })

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen()
  })

  it('shows an RF packet while offline', async () => {
    const { store } = await renderStation({ arrange: ({ services }) => setConnected(services, false) })

    await act(async () => receiveRfLine(store, 'Q2DEF-9>APRS:>on the summit'))

    expect(screen.getByText('Q2DEF-9>APRS:>on the summit')).toBeOnTheScreen()
  })

  it('loads the station and its packets on a retry', async () => {
    let restoreFeed
    const { user } = await renderStation({ arrange: ({ services }) => (restoreFeed = failStationQueries(services)) })
    restoreFeed()

    await user.press(getButton('Try again'))

    expect(await screen.findByText(CAR_LINE)).toBeOnTheScreen()
  })
})

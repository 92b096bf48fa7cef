import { parsePacket } from '@widepath/aprs'

import { mergePacket, mergePacketIntoStations } from './mergePacket.js'

const POSITION_A = 'Q2DEF-9>APRS,WIDE1-1,qAR,Q3GW:!4830.00N/01115.00E>090/043Driving'
const POSITION_B = 'Q2DEF-9>APRS,WIDE1-1,qAR,Q3GW:!4830.00N/01130.00E>090/043Driving'

/** Merges `{ receivedAt: line }` in ascending order of time. */
function mergeLines(linesByTime) {
  return Object.entries(linesByTime).reduce(
    (station, [time, line]) =>
      mergePacket(station, parsePacket(line), { receivedAt: Number(time), source: 'internet' }),
    undefined
  )
}

describe('mergePacket', () => {
  it('creates a station from a position', () => {
    expect(mergeLines({ 1000: POSITION_A })).toMatchObject({
      id: 'Q2DEF-9',
      lat: 48.5,
      lon: 11.25,
      symbolTable: '/',
      symbolCode: '>',
      courseDeg: 90,
      comment: 'Driving',
      path: 'WIDE1-1,qAR,Q3GW',
      positionAt: 1000,
      lastHeardAt: 1000,
      source: 'internet'
    })
  })

  it.each(['Q2DEF-0', 'q2def'])('identifies the source %s as Q2DEF', source => {
    expect(mergeLines({ 0: `${source}>APRS:>On air` }).id).toBe('Q2DEF')
  })

  it.each(['>On the summit', 'T#001,1,2,3,4,5,00000000', ':Q1ABC    :hello{1', '!4830.00N01115.00E#malformed'])(
    'keeps the position after the payload %s',
    payload => {
      const station = mergeLines({ 1000: POSITION_A, 2000: `Q2DEF-9>APRS:${payload}` })

      expect(station).toMatchObject({ lat: 48.5, lon: 11.25, comment: 'Driving', positionAt: 1000, lastHeardAt: 2000 })
    }
  )

  it('keeps the status after a position', () => {
    const station = mergeLines({ 1000: 'Q2DEF-9>APRS:>On the summit', 2000: POSITION_A })

    expect(station).toMatchObject({ statusText: 'On the summit', statusAt: 1000 })
  })

  it('adds positionless weather to a known position', () => {
    const station = mergeLines({
      1000: 'Q2DEF-13>APRS:!4830.00N/01115.00E_',
      2000: 'Q2DEF-13>APRS:_01081200c200s010g018t050h40b10120'
    })

    expect(station).toMatchObject({ lat: 48.5, weather: { tempC: 10, pressureHpa: 1012 }, weatherAt: 2000 })
  })

  it('clears the speed and course when a new position has none', () => {
    const station = mergeLines({ 0: POSITION_A, 60_000: 'Q2DEF-9>APRS:!4830.00N/01130.00E>' })

    expect(station).toMatchObject({ speedKmh: null, courseDeg: null })
  })

  it('does not modify the known station', () => {
    const station = mergeLines({ 0: POSITION_A })

    mergePacket(station, parsePacket(POSITION_B), { receivedAt: 60_000, source: 'rf' })

    expect(station).toEqual(mergeLines({ 0: POSITION_A }))
  })

  it('marks a station rf when an RF copy follows the internet copy', () => {
    const station = mergePacket(mergeLines({ 0: POSITION_A }), parsePacket(POSITION_A), { receivedAt: 1, source: 'rf' })

    expect(station.source).toBe('rf')
  })

  it('keeps lastHeardAt when an older packet is merged later', () => {
    const station = mergeLines({ 5000: 'Q2DEF-9>APRS::Q1ABC    :hello' })

    expect(mergePacket(station, parsePacket(POSITION_A), { receivedAt: 1000, source: 'rf' }).lastHeardAt).toBe(5000)
  })
})

describe('a repeated position', () => {
  it('does not move the station back within 5 min', () => {
    const station = mergeLines({ 0: POSITION_A, 60_000: POSITION_B, 63_000: POSITION_A })

    expect(station).toMatchObject({ lon: 11.5, positionAt: 60_000, lastHeardAt: 63_000 })
  })

  it('moves the station back after 5 min', () => {
    expect(mergeLines({ 0: POSITION_A, 60_000: POSITION_B, 300_001: POSITION_A }).lon).toBe(11.25)
  })

  it('refreshes the position time of a fixed station', () => {
    expect(mergeLines({ 0: POSITION_A, 60_000: POSITION_A, 120_000: POSITION_A }).positionAt).toBe(120_000)
  })

  it('is compared with at most 60 earlier positions', () => {
    const lines = Array.from({ length: 200 }, (_value, index) => `${POSITION_A} ${index}`)

    expect(mergeLines(lines).recentPositions).toHaveLength(60)
  })
})

describe('the climb rate', () => {
  const AT_10000_FEET = 'Q2DEF-11>APRS:!4830.00N/01115.00EO/A=010000'
  const AT_11000_FEET = 'Q2DEF-11>APRS:!4830.00N/01115.00EO/A=011000'

  it('is the altitude change per second', () => {
    expect(mergeLines({ 0: AT_10000_FEET, 60_000: AT_11000_FEET }).climbRateMps).toBeCloseTo(5.08)
  })

  it('is negative in a descent', () => {
    expect(mergeLines({ 0: AT_11000_FEET, 60_000: AT_10000_FEET }).climbRateMps).toBeCloseTo(-5.08)
  })

  it.each([1000, 1_800_001])('is not computed from positions %d ms apart', intervalMs => {
    expect(mergeLines({ 0: AT_10000_FEET, [intervalMs]: AT_11000_FEET }).climbRateMps).toBeNull()
  })

  it('is unknown after a position without altitude', () => {
    expect(mergeLines({ 0: AT_10000_FEET, 60_000: AT_11000_FEET, 120_000: POSITION_A }).climbRateMps).toBeNull()
  })
})

describe('an object', () => {
  const LIVE_OBJECT = 'Q2DEF>APRS:;Aid 3    *081200z4830.00N/01115.00E+water'
  const KILLED_OBJECT = 'Q2DEF>APRS:;Aid 3    _081201z4830.00N/01115.00E+water'

  it('is a station with its own name and its sender as owner', () => {
    expect(mergeLines({ 0: LIVE_OBJECT })).toMatchObject({ id: 'Aid 3', ownerCallsign: 'Q2DEF', isKilled: false })
  })

  it.each([KILLED_OBJECT, 'Q2DEF>APRS:;Aid 3    _081201z'])('stays killed by %s when a delayed copy follows', line => {
    expect(mergeLines({ 0: LIVE_OBJECT, 60_000: line, 63_000: LIVE_OBJECT }).isKilled).toBe(true)
  })

  it('is live again after a new report', () => {
    const station = mergeLines({ 0: KILLED_OBJECT, 60_000: 'Q3GHI>APRS:;Aid 3    *081202z4830.00N/01115.00E+' })

    expect(station).toMatchObject({ ownerCallsign: 'Q3GHI', isKilled: false })
  })
})

describe('a telemetry definition', () => {
  const FOREIGN_DEFINITION = parsePacket('Q1ABC>APRS::Q2DEF-9  :PARM.Battery')
  const RECEPTION = { receivedAt: 9000, source: 'internet' }

  it('accumulates over its packets', () => {
    const station = mergeLines({ 0: 'Q2DEF>APRS::Q2DEF    :PARM.Battery', 1: 'Q2DEF>APRS::Q2DEF-0  :UNIT.V' })

    expect(station.telemetryDefinition).toMatchObject({ labels: ['Battery'], units: ['V'], coefficients: null })
  })

  it('applies to its addressee and not to its sender', () => {
    const stationsById = new Map([['Q2DEF-9', mergeLines({ 1000: POSITION_A })]])

    expect(mergePacketIntoStations(id => stationsById.get(id), FOREIGN_DEFINITION, RECEPTION)).toMatchObject([
      { id: 'Q1ABC', lastHeardAt: 9000, telemetryDefinition: null },
      { id: 'Q2DEF-9', lastHeardAt: 1000, lat: 48.5, telemetryDefinition: { labels: ['Battery'] } }
    ])
  })

  it('is kept for an addressee that has not been heard', () => {
    const [, addressee] = mergePacketIntoStations(() => undefined, FOREIGN_DEFINITION, RECEPTION)

    expect(addressee).toMatchObject({ id: 'Q2DEF-9', lastHeardAt: null, telemetryDefinition: { labels: ['Battery'] } })
  })
})

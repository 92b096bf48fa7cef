import { decodeAx25Frame, encodeAx25Frame, parsePacket } from '@widepath/aprs'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { createWorld } from './createWorld.js'
import { getDistanceM } from '../../../src/tools/geodesy.js'

// 04:00 solar time in the Bay Area.
const STARTED_AT = Date.UTC(2026, 5, 1, 12)

const world = createWorld({ startedAt: STARTED_AT })
const history = world.getHistory()
const firstHourPackets = world.getPacketsBetween(STARTED_AT, STARTED_AT + HOUR_MS)

function decodePackets(packets) {
  return packets.map(({ line, receivedAt }) => ({ ...parsePacket(line), receivedAt }))
}

function getStationPackets(packets, stationId) {
  return decodePackets(packets.filter(({ line }) => line.startsWith(`${stationId}>`)))
}

function getPositions(packets, stationId) {
  return getStationPackets(packets, stationId).flatMap(packet => packet.position ?? [])
}

describe('the history', () => {
  it('is the same for the same start time', () => {
    expect(createWorld({ startedAt: STARTED_AT }).getHistory()).toEqual(history)
  })

  it('has 2,027 stations', () => {
    expect(new Set(decodePackets(history).map(packet => packet.stationId)).size).toBe(2027)
  })

  it('has 60 Bay Area stations', () => {
    const bayAreaPackets = decodePackets(history.filter(({ line }) => /^Q.6/.test(line)))

    expect(new Set(bayAreaPackets.map(packet => packet.stationId)).size).toBe(60)
  })

  it('lies within the 24 h before the start', () => {
    expect(history[0].receivedAt).toBeGreaterThan(STARTED_AT - DAY_MS)
    expect(history.at(-1).receivedAt).toBe(STARTED_AT)
  })

  it('uses only callsigns that start with Q', () => {
    expect(history.filter(({ line }) => !line.startsWith('Q'))).toEqual([])
  })

  it('includes every digipeater and gateway that its paths name', () => {
    const packets = decodePackets(history)
    const stationIds = new Set(packets.map(packet => packet.stationId))
    const pathIds = packets.flatMap(packet => packet.path.join().match(/Q.6[\w-]+/g))

    expect(pathIds.filter(Boolean).filter(id => !stationIds.has(id))).toEqual([])
  })
})

describe('the live packets', () => {
  it('are all decodable', () => {
    expect(decodePackets(firstHourPackets).filter(packet => packet.type === 'other')).toEqual([])
  })

  it('have RF copies that fit in AX.25 frames', () => {
    const rfLines = firstHourPackets.map(packet => packet.rfLine).filter(Boolean)

    expect(rfLines.map(line => decodeAx25Frame(encodeAx25Frame(line)))).toEqual(rfLines)
  })

  it('are neither repeated nor lost between adjacent intervals', () => {
    const boundaryAt = STARTED_AT + MINUTE_MS
    const endAt = boundaryAt + MINUTE_MS

    const packets = [...world.getPacketsBetween(STARTED_AT, boundaryAt), ...world.getPacketsBetween(boundaryAt, endAt)]

    expect(packets).toEqual(world.getPacketsBetween(STARTED_AT, endAt))
  })
})

describe('the stations', () => {
  it('include a car that covers 245 m in 10 s at 88 km/h', () => {
    const [first, second] = getPositions(firstHourPackets, 'QK6TRV-9')

    expect(first.speedKmh).toBeCloseTo(88, -1)
    expect(getDistanceM(first, second)).toBeCloseTo(245, -2)
  })

  it('include a balloon that climbs 51 m in 10 s', () => {
    const [first, second] = getPositions(firstHourPackets, 'QD6HAB-11')

    expect(second.altitudeM - first.altitudeM).toBeCloseTo(51, 0)
  })

  it('include a weather station that is over 7 °C warmer at 16:00 than at 04:00', () => {
    const packets = getStationPackets(history, 'QW6MAR-13')
    const afternoonPacket = packets.find(packet => packet.receivedAt > STARTED_AT - 12 * HOUR_MS)

    expect(afternoonPacket.weather.tempC - packets.at(-1).weather.tempC).toBeGreaterThan(7)
  })

  it('include one that has been silent for 5 h', () => {
    const packets = getStationPackets([...history, ...firstHourPackets], 'QB6OLD')

    expect(packets.at(-1).receivedAt).toBe(STARTED_AT - 5 * HOUR_MS)
  })

  it('include one that sends only its status', () => {
    const types = getStationPackets(history, 'QS6NOP').map(packet => packet.type)

    expect(new Set(types)).toEqual(new Set(['status']))
  })
})

import { normalizeStationId } from '@widepath/aprs'

import { MINUTE_MS, SECOND_MS } from '../durations.js'
import { appendRecentPosition, hashPayload, isDelayedPosition } from './recentPositions.js'
import { createStation } from './station.js'

// Network delay dominates a shorter interval, and a longer one no longer describes the current climb.
const MIN_CLIMB_INTERVAL_MS = 5 * SECOND_MS
const MAX_CLIMB_INTERVAL_MS = 30 * MINUTE_MS

function computeClimbRateMps(station, altitudeM, receivedAt) {
  if (altitudeM === null || station.altitudeM === null) return null
  const intervalMs = receivedAt - station.positionAt
  if (intervalMs < MIN_CLIMB_INTERVAL_MS) return station.climbRateMps
  if (intervalMs > MAX_CLIMB_INTERVAL_MS) return null
  return (altitudeM - station.altitudeM) / (intervalMs / SECOND_MS)
}

function buildPositionFields(station, { position, comment }, receivedAt) {
  return {
    lat: position.lat,
    lon: position.lon,
    symbolTable: position.symbolTable,
    symbolCode: position.symbolCode,
    speedKmh: position.speedKmh,
    courseDeg: position.courseDeg,
    altitudeM: position.altitudeM,
    ambiguityDigitCount: position.ambiguityDigitCount,
    climbRateMps: computeClimbRateMps(station, position.altitudeM, receivedAt),
    positionAt: receivedAt,
    comment: comment || null
  }
}

function getDescribedStationId({ telemetryDefinition }) {
  return telemetryDefinition && normalizeStationId(telemetryDefinition.stationId)
}

/** PARM, UNIT, EQNS and BITS arrive in separate packets, each with one part of the definition. */
function mergeTelemetryDefinition(definition, part) {
  return {
    labels: part.labels ?? definition?.labels ?? null,
    units: part.units ?? definition?.units ?? null,
    coefficients: part.coefficients ?? definition?.coefficients ?? null,
    bitSense: part.bitSense ?? definition?.bitSense ?? null,
    projectName: part.projectName ?? definition?.projectName ?? null
  }
}

/** Returns the id of the packet's station: an object's name as transmitted, or else the normalized callsign-SSID. */
export function getPacketStationId(packet) {
  return packet.object ? packet.stationId : packet.senderId
}

/**
 * Returns the packet's station after `packet`. `knownStation` is its previous state, if any, and is not
 * modified. A packet replaces only the reports that it carries.
 */
export function mergePacket(knownStation, packet, { receivedAt, source }) {
  const station = Object.assign(createStation(getPacketStationId(packet)), knownStation)
  station.lastHeardAt = Math.max(station.lastHeardAt ?? receivedAt, receivedAt)
  station.source = source
  station.path = packet.path.join(',')

  if (packet.position || packet.object) {
    const entry = { payloadHash: hashPayload(packet.payload), receivedAt }
    if (isDelayedPosition(station.recentPositions, entry)) return station
    station.recentPositions = appendRecentPosition(station.recentPositions, entry)
    station.ownerCallsign = packet.object?.ownerCallsign ?? null
    station.isKilled = packet.object?.isKilled ?? false
  }
  if (packet.position) Object.assign(station, buildPositionFields(station, packet, receivedAt))
  if (packet.statusText) {
    station.statusText = packet.statusText
    station.statusAt = receivedAt
  }
  if (packet.weather) {
    station.weather = packet.weather
    station.weatherAt = receivedAt
  }
  if (packet.telemetry) {
    station.telemetry = packet.telemetry
    station.telemetryAt = receivedAt
  }
  if (getDescribedStationId(packet) === station.id) {
    station.telemetryDefinition = mergeTelemetryDefinition(station.telemetryDefinition, packet.telemetryDefinition)
  }
  return station
}

/** Returns the packet's station id and, for a telemetry definition addressed to another station, that station's id. */
export function getAffectedStationIds(packet) {
  const stationId = getPacketStationId(packet)
  const describedId = getDescribedStationId(packet) ?? stationId
  return describedId === stationId ? [stationId] : [stationId, describedId]
}

/**
 * Returns every station that `packet` changes. `getStation(id)` returns a station's previous state, if any.
 * A station described by another one's telemetry definition has not been heard: its `lastHeardAt` can be null.
 */
export function mergePacketIntoStations(getStation, packet, reception) {
  const [stationId, describedId] = getAffectedStationIds(packet)
  const station = mergePacket(getStation(stationId), packet, reception)
  if (describedId === undefined) return [station]

  const described = getStation(describedId) ?? createStation(describedId)
  const telemetryDefinition = mergeTelemetryDefinition(described.telemetryDefinition, packet.telemetryDefinition)
  return [station, { ...described, telemetryDefinition }]
}

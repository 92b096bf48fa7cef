import { MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { FLIGHT_WAYPOINTS } from './waypoints.js'
import { buildMobileBeacon, buildTelemetryBeacons } from '../beacons.js'
import { wrapToPeriod } from '../cycles.js'
import { DIRECT_PATHS } from '../paths.js'
import { buildReturnRoute } from '../routes.js'

const INITIAL_ALTITUDE_M = 18_420
const MAX_ALTITUDE_M = 33_000
const TROPOPAUSE_ALTITUDE_M = 11_000
const PRESSURE_SCALE_HEIGHT_M = 7000
const CLIMB_RATE_MPS = 5.1

/** The balloon alternates between climbing and descending at the same rate. */
function getAltitudeM(elapsedMs) {
  const traveledM = wrapToPeriod(INITIAL_ALTITUDE_M + (CLIMB_RATE_MPS * elapsedMs) / SECOND_MS, 2 * MAX_ALTITUDE_M)
  return MAX_ALTITUDE_M - Math.abs(MAX_ALTITUDE_M - traveledM)
}

const PAYLOAD_TELEMETRY = {
  projectName: 'School balloon',
  channels: [
    { label: 'Battery', unit: 'V', step: 0.02 },
    { label: 'Outside', unit: 'degC', step: 0.5, offset: -80 },
    { label: 'Pressure', unit: 'hPa', step: 4 },
    { label: 'Inside', unit: 'degC', step: 0.5, offset: -40 },
    { label: 'GPS', unit: 'sats', step: 1 }
  ],
  bitLabels: ['Camera', 'Heater'],
  getFrame({ elapsedMs }) {
    const altitudeM = getAltitudeM(elapsedMs)
    const outsideTempC = 15 - 0.0065 * Math.min(altitudeM, TROPOPAUSE_ALTITUDE_M)
    const insideTempC = 22 - altitudeM / 1200
    const pressureHpa = 1013 * Math.exp(-altitudeM / PRESSURE_SCALE_HEIGHT_M)
    const batteryV = 4.4 + insideTempC / 60
    const satelliteCount = 8 + altitudeM / 8000
    return {
      values: [batteryV, outsideTempC, pressureHpa, insideTempC, satelliteCount],
      digital: [true, insideTempC < 10]
    }
  }
}

const BALLOON = { stationId: 'QD6HAB-11', paths: DIRECT_PATHS }
const FLIGHT_HISTORY = { historyIntervalMs: 2 * MINUTE_MS, historyDurationMs: 60 * MINUTE_MS }

export const BALLOON_BEACONS = [
  buildMobileBeacon({
    ...BALLOON,
    symbol: '/O',
    comment: 'School balloon, flight 12',
    route: buildReturnRoute(FLIGHT_WAYPOINTS.balloon, 2),
    speedKmh: 36,
    getVariableFields: ({ elapsedMs }) => ({ altitudeM: getAltitudeM(elapsedMs) }),
    schedule: { ...FLIGHT_HISTORY, ageMs: 0 }
  }),
  ...buildTelemetryBeacons({
    ...BALLOON,
    telemetry: PAYLOAD_TELEMETRY,
    schedule: { ...FLIGHT_HISTORY, intervalMs: 2 * MINUTE_MS }
  })
]

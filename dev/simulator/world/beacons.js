import { encodeObject, encodePosition, encodeStatus, encodeWeather } from '@widepath/aprs'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { getPhaseAngle } from './cycles.js'
import { INTERNET_PATHS } from './paths.js'
import { createRandom } from './random.js'
import { getRoutePosition } from './routes.js'
import { encodeProfileDefinitions, encodeProfileFrame } from './telemetryProfile.js'
import { createWeatherModel } from './weatherModel.js'

const FIXED_SCHEDULE = { intervalMs: 30 * MINUTE_MS, historyIntervalMs: HOUR_MS, historyDurationMs: DAY_MS }
const SENSOR_SCHEDULE = { intervalMs: 10 * MINUTE_MS, historyIntervalMs: 20 * MINUTE_MS, historyDurationMs: DAY_MS }
const DEFINITION_SCHEDULE = { intervalMs: 6 * HOUR_MS, ageMs: HOUR_MS, historyDurationMs: 0 }
// More frequent than a real tracker, so that the map shows movement at once.
const MOBILE_SCHEDULE = {
  intervalMs: 10 * SECOND_MS,
  historyIntervalMs: 2 * MINUTE_MS,
  historyDurationMs: 24 * MINUTE_MS
}

const SPEED_VARIATION_RATIO = 0.12
const SPEED_VARIATION_PERIOD_MS = 7 * MINUTE_MS

/** `station.schedule` overrides fields of `schedule`. */
function buildBeacon(station, schedule, encodePayload) {
  const { stationId, paths = INTERNET_PATHS } = station
  const beacon = { source: stationId, ...paths, ...schedule, ...station.schedule, encodePayload }
  return { ageMs: Math.floor(createRandom(stationId).getNumber(0, beacon.intervalMs)), ...beacon }
}

function buildReport({ symbol: [symbolTable, symbolCode], coordinates: [lat, lon] = [], ...station }) {
  const { comment, altitudeM, ambiguityDigitCount } = station
  return { lat, lon, symbolTable, symbolCode, comment, altitudeM, ambiguityDigitCount }
}

/** The distance is the integral of the varying speed, so that the reported speeds agree with the positions. */
function getMotion({ route, speedKmh }, elapsedMs) {
  const phaseAngle = getPhaseAngle(elapsedMs, SPEED_VARIATION_PERIOD_MS)
  const gainedMs = (SPEED_VARIATION_RATIO * SPEED_VARIATION_PERIOD_MS * (1 - Math.cos(phaseAngle))) / (2 * Math.PI)
  return {
    ...getRoutePosition(route, (speedKmh * (elapsedMs + gainedMs)) / HOUR_MS),
    speedKmh: speedKmh * (1 + SPEED_VARIATION_RATIO * Math.sin(phaseAngle))
  }
}

export function buildFixedBeacon(station) {
  return buildBeacon(station, FIXED_SCHEDULE, () => encodePosition(buildReport(station)))
}

/** The optional `station.getVariableFields({ elapsedMs, courseDeg })` overrides fields of each position report. */
export function buildMobileBeacon(station) {
  return buildBeacon(station, MOBILE_SCHEDULE, ({ elapsedMs }) => {
    const motion = getMotion(station, elapsedMs)
    const variableFields = station.getVariableFields?.({ elapsedMs, courseDeg: motion.courseDeg })
    return encodePosition({ ...buildReport(station), ...motion, ...variableFields })
  })
}

export function buildObjectBeacon(object) {
  const beacon = buildBeacon(object, FIXED_SCHEDULE, ({ sentAt }) =>
    encodeObject({ ...buildReport(object), name: object.stationId, reportedAt: sentAt })
  )
  return { ...beacon, source: object.ownerId }
}

export function buildStatusBeacon(station) {
  return buildBeacon(station, FIXED_SCHEDULE, () => encodeStatus({ text: station.statusText }))
}

export function buildWeatherBeacon(station) {
  const [lat, lon] = station.coordinates
  const getWeather = createWeatherModel(station.stationId, station.coordinates)
  return buildBeacon(station, SENSOR_SCHEDULE, ({ sentAt }) =>
    encodeWeather({ lat, lon, weather: getWeather(sentAt), comment: station.comment })
  )
}

/** Returns the beacon of the frames of `station.telemetry`, and one for each of its definitions. */
export function buildTelemetryBeacons(station) {
  const { stationId, paths, telemetry } = station
  const frameBeacon = buildBeacon(station, SENSOR_SCHEDULE, time =>
    encodeProfileFrame(telemetry, time, Math.floor(time.sentAt / frameBeacon.intervalMs))
  )
  const definitionBeacons = encodeProfileDefinitions(telemetry, stationId).map(payload =>
    buildBeacon({ stationId, paths }, DEFINITION_SCHEDULE, () => payload)
  )
  return [frameBeacon, ...definitionBeacons]
}

import { DAY_MS, HOUR_MS } from '@widepath/domain'

const LONGITUDE_DEGREES_PER_HOUR = 15

/** Returns `value` modulo `period`, never negative. */
export function wrapToPeriod(value, period) {
  return ((value % period) + period) % period
}

export function getPhaseAngle(timeMs, periodMs) {
  return (2 * Math.PI * timeMs) / periodMs
}

/** Returns a sine wave from -1 to 1. */
export function getWave(timeMs, periodMs) {
  return Math.sin(getPhaseAngle(timeMs, periodMs))
}

/** Returns a daily wave from -1 to 1 with its maximum at `peakHour`, in the solar time of longitude `lon`. */
export function getDailyWave(sampledAt, lon, peakHour) {
  const solarOffsetMs = (lon / LONGITUDE_DEGREES_PER_HOUR - peakHour) * HOUR_MS
  return Math.cos(getPhaseAngle(sampledAt + solarOffsetMs, DAY_MS))
}

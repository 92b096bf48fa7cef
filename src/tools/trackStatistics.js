// GPS altitude fluctuates by several metres on level ground.
const MIN_ALTITUDE_CHANGE_M = 10

export const EMPTY_STATISTICS = {
  pointCount: 0,
  distanceM: 0,
  ascentM: 0,
  descentM: 0,
  maxAltitudeM: null,
  maxSpeedKmh: null,
  referenceAltitudeM: null
}

function addAltitude(statistics, altitudeM) {
  statistics.maxAltitudeM = Math.max(statistics.maxAltitudeM ?? altitudeM, altitudeM)
  statistics.referenceAltitudeM ??= altitudeM

  const changeM = altitudeM - statistics.referenceAltitudeM
  if (Math.abs(changeM) < MIN_ALTITUDE_CHANGE_M) return
  if (changeM > 0) statistics.ascentM += changeM
  else statistics.descentM -= changeM
  statistics.referenceAltitudeM = altitudeM
}

/** Returns the statistics of a track after `points` are appended to it. */
export function extendStatistics(previousStatistics, points) {
  const statistics = { ...previousStatistics }
  for (const { distanceM, altitudeM, speedKmh } of points) {
    statistics.pointCount += 1
    statistics.distanceM = distanceM
    if (altitudeM !== null) addAltitude(statistics, altitudeM)
    if (speedKmh !== null) statistics.maxSpeedKmh = Math.max(statistics.maxSpeedKmh ?? 0, speedKmh)
  }
  return statistics
}

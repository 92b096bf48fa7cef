import { METERS_PER_LAT_DEGREE } from '../../../src/tools/geodesy'

/** Returns the position `northM` and `eastM` from 0° N, 10° E, where a degree has the same length on both axes. */
export function buildPosition(northM, eastM = 0) {
  return { lat: northM / METERS_PER_LAT_DEGREE, lon: 10 + eastM / METERS_PER_LAT_DEGREE }
}

export function buildPoint(fields) {
  const fixedAt = Date.parse('2027-01-08T12:00:00Z')
  return { lat: 0, lon: 10, altitudeM: null, speedKmh: null, distanceM: 0, segmentIndex: 0, fixedAt, ...fields }
}

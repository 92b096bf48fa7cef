import { METERS_PER_LAT_DEGREE } from '../../../src/tools/geodesy'
import { buildStation } from '../map/mapFixtures'

export const CAR_POSITION = { lat: 48.5, lon: 11.25 }

export function getPositionNorthOfCar(distanceM) {
  return { lat: CAR_POSITION.lat + distanceM / METERS_PER_LAT_DEGREE, lon: CAR_POSITION.lon }
}

/** Returns a car that has just reported 80 km/h from `distanceM` north of CAR_POSITION. */
export function buildVehicle(id, distanceM, fields) {
  return buildStation({
    id,
    symbolCode: '>',
    speedKmh: 80,
    courseDeg: 0,
    ...getPositionNorthOfCar(distanceM),
    ...fields
  })
}

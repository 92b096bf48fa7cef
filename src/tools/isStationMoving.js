// A parked GPS tracker reports up to 1 knot, with a random course.
const MIN_MOVING_SPEED_KMH = 2

export function isStationMoving({ speedKmh }) {
  return speedKmh >= MIN_MOVING_SPEED_KMH
}

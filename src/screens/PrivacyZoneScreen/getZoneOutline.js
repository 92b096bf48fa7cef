import { getBoundsAround } from '../../tools/bounds'
import { wrapDegrees } from '../../tools/geodesy'

const VERTEX_COUNT = 64

/** Returns the closed ring of positions around `{ lat, lon, radiusM }`. Longitudes can continue beyond ±180°. */
export function getZoneOutline({ lat, lon, radiusM }) {
  const { north, east } = getBoundsAround({ lat, lon }, radiusM / 1000)
  const latRadiusDeg = north - lat
  const lonRadiusDeg = wrapDegrees(east - lon)
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT
    return { lat: lat + latRadiusDeg * Math.sin(angle), lon: lon + lonRadiusDeg * Math.cos(angle) }
  })
  return [...vertices, vertices[0]]
}

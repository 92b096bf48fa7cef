import { containsBounds, containsPosition, padBounds, wrapBounds } from '../../tools/bounds'
import { wrapDegrees } from '../../tools/geodesy'

const DRAW_MARGIN_FRACTION = 0.5
const DRAW_ZOOM_STEP = 0.5

/** Converts the `properties` of a MapView camera event to `{ center, zoom, bounds }`. */
export function buildViewport({ center: [lon, lat], zoom, bounds: { ne, sw } }) {
  const center = { lat, lon: wrapDegrees(lon) }
  const bounds = wrapBounds({ west: sw[0], south: sw[1], east: ne[0], north: ne[1] })
  // Corners that were wrapped before they were ordered describe the other side of the antimeridian.
  const isInverted = !containsPosition(bounds, center)
  return { center, zoom, bounds: isInverted ? { ...bounds, west: bounds.east, east: bounds.west } : bounds }
}

/** Returns `drawArea` itself while it covers `viewport`, so that most camera frames cause no render. */
export function updateDrawArea(drawArea, viewport) {
  const zoom = Math.floor(viewport.zoom / DRAW_ZOOM_STEP) * DRAW_ZOOM_STEP
  if (drawArea?.zoom === zoom && containsBounds(drawArea.bounds, viewport.bounds)) return drawArea
  return { zoom, bounds: padBounds(viewport.bounds, DRAW_MARGIN_FRACTION) }
}

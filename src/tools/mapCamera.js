// A camera is `{ center, zoom }` on a north-up Web Mercator map.
import { projectPosition, SYMBOL_SIZE_PT } from './collisionGrid'
import { wrapDegrees } from './geodesy'

// A fitted zoom changes in steps, so that the map's labels are not laid out again on every fix.
const FITTED_ZOOM_STEP = 0.5

function projectToPoints(position, zoom) {
  const { x, y } = projectPosition(position, zoom)
  return { x: x * SYMBOL_SIZE_PT, y: y * SYMBOL_SIZE_PT }
}

function unprojectPoint({ x, y }, zoom) {
  const worldSizePt = projectToPoints({ lat: 0, lon: 180 }, zoom).x
  const latRad = Math.atan(Math.sinh((0.5 - y / worldSizePt) * 2 * Math.PI))
  return { lat: (latRad * 180) / Math.PI, lon: wrapDegrees((x / worldSizePt - 0.5) * 360) }
}

/** Returns the camera after the map's content has moved by `translation`, in points. */
export function panCamera({ center, zoom }, translation) {
  const { x, y } = projectToPoints(center, zoom)
  return { center: unprojectPoint({ x: x - translation.x, y: y - translation.y }, zoom), zoom }
}

/** Returns the camera that shows two positions within `width` by `height` points. */
export function fitCamera(origin, target, { width, height, maxZoom }) {
  const start = projectToPoints(origin, 0)
  const end = projectToPoints({ lat: target.lat, lon: origin.lon + wrapDegrees(target.lon - origin.lon) }, 0)
  const scale = Math.min(width / Math.abs(end.x - start.x), height / Math.abs(end.y - start.y))
  const zoom = Math.floor(Math.log2(scale) / FITTED_ZOOM_STEP) * FITTED_ZOOM_STEP
  return {
    center: unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0),
    zoom: Math.min(Math.max(zoom, 0), maxZoom)
  }
}

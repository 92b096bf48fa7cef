import { getPathCorners, unwrapPath } from './bounds'
import { reducePoints } from './trackOutline'

export const THUMBNAIL_SIZE = 100

const MAX_POINT_COUNT = 64

/** Returns SVG path data that draws a track's `points`, north up and centred in a square of THUMBNAIL_SIZE. */
export function buildThumbnailPath(trackPoints) {
  const points = reducePoints(trackPoints, MAX_POINT_COUNT)
  if (points.length === 0 || points.at(-1).distanceM === points[0].distanceM) return null

  const { ne, sw } = getPathCorners(points)
  const centerLon = (ne[0] + sw[0]) / 2
  const centerLat = (ne[1] + sw[1]) / 2
  const lonScale = Math.cos((centerLat * Math.PI) / 180)
  const extentDeg = Math.max((ne[0] - sw[0]) * lonScale, ne[1] - sw[1])
  const scaleOffset = offsetDeg => Math.round(THUMBNAIL_SIZE * (0.5 + offsetDeg / extentDeg))

  const commands = unwrapPath(points).map(([lon, lat], index) => {
    const command = points[index].segmentIndex === points[index - 1]?.segmentIndex ? 'L' : 'M'
    return `${command}${scaleOffset((lon - centerLon) * lonScale)} ${scaleOffset(centerLat - lat)}`
  })
  return commands.join('')
}

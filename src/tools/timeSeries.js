// Two points a bucket are about one for each point of a phone chart's width.
const BUCKET_COUNT = 120

function findExtremes(points) {
  const lowest = points.reduce((best, point) => (point.value < best.value ? point : best))
  const highest = points.reduce((best, point) => (point.value > best.value ? point : best))
  return [lowest, highest]
}

/** Keeps both ends and the extremes of each bucket, so that a short peak stays visible. */
export function downsamplePoints(points) {
  if (points.length <= 2 * BUCKET_COUNT) return points
  const bucketSize = Math.ceil(points.length / BUCKET_COUNT)
  const keptPoints = new Set([points[0], points.at(-1)])
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    for (const point of findExtremes(points.slice(startIndex, startIndex + bucketSize))) keptPoints.add(point)
  }
  return points.filter(point => keptPoints.has(point))
}

/** Returns the chart points `{ receivedAt, value }` of the `samples` since `sinceAt` for which `getValue` is not null. */
export function buildTimeSeries(samples, { sinceAt, getValue }) {
  const points = samples
    .filter(sample => sample.receivedAt >= sinceAt)
    .map(({ receivedAt, report }) => ({ receivedAt, value: getValue(report) }))
    .filter(point => point.value !== null)
  return downsamplePoints(points)
}

// An outline is a bounded subset of a track's points: both ends of each segment, and one point every `spacingM`.

const INITIAL_SPACING_M = 4

export function createOutline(maxPointCount) {
  return { points: [], spacingM: INITIAL_SPACING_M, maxPointCount }
}

// The last point is provisional: `point` replaces it unless it ends a segment or completes the spacing.
function appendPoint(points, point, spacingM) {
  const lastIndex = points.length - 1
  const keptPoint = points[lastIndex - 1]
  const isLastReplaced =
    keptPoint?.segmentIndex === point.segmentIndex && points[lastIndex].distanceM - keptPoint.distanceM < spacingM
  points[isLastReplaced ? lastIndex : points.length] = point
}

/** Returns `outline` with `addedPoints` appended. The spacing doubles whenever the outline exceeds `maxPointCount`. */
export function extendOutline(outline, addedPoints) {
  const { spacingM, maxPointCount } = outline
  const points = outline.points.slice()
  for (const point of addedPoints) appendPoint(points, point, spacingM)

  // Once the spacing exceeds the track's length, only the ends of segments are left.
  const isReducible = points.length > maxPointCount && spacingM < points.at(-1).distanceM
  if (!isReducible) return { points, spacingM, maxPointCount }
  return extendOutline({ points: [], spacingM: 2 * spacingM, maxPointCount }, points)
}

export function reducePoints(points, maxPointCount) {
  return extendOutline(createOutline(maxPointCount), points).points
}

/** Groups consecutive `points` by their `segmentIndex`. */
export function splitSegments(points) {
  const segments = []
  points.forEach((point, index) => {
    if (point.segmentIndex !== points[index - 1]?.segmentIndex) segments.push([])
    segments.at(-1).push(point)
  })
  return segments
}

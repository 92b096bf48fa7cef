import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { selectRoutedPosition, selectTargetId } from '../../store/car'
import { selectTrail } from '../../store/history'
import { selectUserPosition } from '../../store/location'
import { PathLayer } from '../../ui/map'

const TRAIL_WIDTH_PT = 3
const DIRECT_LINE_WIDTH_PT = 5

function selectTargetTrail(state) {
  const targetId = selectTargetId(state)
  return targetId === null ? null : selectTrail(state, targetId)
}

/** The target's trail and the direct line, which is dotted so that it is not taken for a road. */
export function RouteLayers() {
  const trail = useSelector(selectTargetTrail)
  const origin = useSelector(selectUserPosition)
  const destination = useSelector(selectRoutedPosition)
  const trailSegments = useMemo(() => (trail ? [trail] : []), [trail])
  const lineSegments = useMemo(() => (origin && destination ? [[origin, destination]] : []), [origin, destination])
  return (
    <>
      <PathLayer id="targetTrail" segments={trailSegments} width={TRAIL_WIDTH_PT} hasVertices />
      <PathLayer id="directLine" segments={lineSegments} color="tertiary" width={DIRECT_LINE_WIDTH_PT} isDotted />
    </>
  )
}

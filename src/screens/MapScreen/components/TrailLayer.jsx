import { memo } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { TrailSubscription } from './TrailSubscription'
import { selectTrail } from '../../../store/history'
import { selectTrailStationIds } from '../../../store/map'
import { PathLayer } from '../../../ui/map'

const TRAIL_WIDTH_PT = 2.5

export const TrailLayer = memo(function TrailLayer() {
  const stationIds = useSelector(selectTrailStationIds, shallowEqual)
  const trails = useSelector(state => stationIds.map(stationId => selectTrail(state, stationId)), shallowEqual)
  return (
    <>
      {stationIds.map(stationId => (
        <TrailSubscription key={stationId} stationId={stationId} />
      ))}
      <PathLayer id="trails" segments={trails} width={TRAIL_WIDTH_PT} hasVertices />
    </>
  )
})

import { memo, useCallback, useContext } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import {
  MIN_STATION_ZOOM,
  openStationSheet,
  selectClusterPoints,
  selectHighlightedStationId,
  selectUnclusteredStations,
  zoomMapIn
} from '../../../store/map'
import { ClusterLayer, DrawAreaContext, StationLayer } from '../../../ui/map'

const NO_POINTS = []

/** Both layers stay mounted at every zoom, because Mapbox would put a remounted layer above all others. */
export const MarkerLayers = memo(function MarkerLayers() {
  const dispatch = useDispatch()
  const isClustered = useContext(DrawAreaContext).zoom < MIN_STATION_ZOOM
  const selectedId = useSelector(selectHighlightedStationId)
  const points = useSelector(state => (isClustered ? selectClusterPoints(state) : NO_POINTS))
  const stations = useSelector(state => selectUnclusteredStations(state, isClustered))
  const handleStationPress = useCallback(stationId => dispatch(openStationSheet(stationId)), [dispatch])
  const handleGroupPress = useCallback(position => dispatch(zoomMapIn(position)), [dispatch])

  return (
    <>
      <ClusterLayer
        points={points}
        selectedId={selectedId}
        onStationPress={handleStationPress}
        onClusterPress={handleGroupPress}
      />
      <StationLayer
        stations={stations}
        selectedId={selectedId}
        onStationPress={handleStationPress}
        onDotPress={handleGroupPress}
      />
    </>
  )
})

import { memo, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useStore } from 'react-redux'

import { MapCamera } from './MapCamera'
import { MarkerLayers } from './MarkerLayers'
import { TrailLayer } from './TrailLayer'
import { closeStationSheet, reportMapGesture, selectViewport, setViewport } from '../../../store/map'
import { BaseMap, UserPositionLayer } from '../../../ui/map'

export const StationMap = memo(function StationMap({ padding }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const store = useStore()
  const [initialViewport] = useState(() => selectViewport(store.getState()))
  const handleViewportChange = useCallback(viewport => dispatch(setViewport(viewport)), [dispatch])
  const handleGesture = useCallback(() => dispatch(reportMapGesture()), [dispatch])

  return (
    <BaseMap
      accessibilityLabel={t('map.label')}
      initialViewport={initialViewport}
      leftInset={padding.paddingLeft}
      bottomInset={padding.paddingBottom}
      onViewportChange={handleViewportChange}
      onGesture={handleGesture}
      onPress={() => dispatch(closeStationSheet())}
    >
      <MapCamera padding={padding} />
      <TrailLayer />
      <MarkerLayers />
      <UserPositionLayer />
    </BaseMap>
  )
})

import { useSelector } from 'react-redux'

import { CarCamera } from './CarCamera'
import { CarStationLayer } from './CarStationLayer'
import { MapFailure } from './MapFailure'
import { RouteLayers } from './RouteLayers'
import { TrafficLayer } from './TrafficLayer'
import { selectCarDisplay } from '../../store/car'
import { BaseMap, useMapInitialization, UserPositionLayer } from '../../ui/map'

/** Every layer stays mounted, because Mapbox would put a layer that mounts later above the stations. */
export function CarMap() {
  const insets = useSelector(state => selectCarDisplay(state).insets)
  const status = useMapInitialization()
  if (status === 'failed' || status === 'missingToken') return <MapFailure />

  return (
    <BaseMap leftInset={insets.left} bottomInset={insets.bottom}>
      <CarCamera insets={insets} />
      <TrafficLayer />
      <RouteLayers />
      <CarStationLayer />
      <UserPositionLayer />
    </BaseMap>
  )
}

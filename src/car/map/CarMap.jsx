import { useSelector } from 'react-redux'

import { CarCamera } from './CarCamera'
import { CarStationLayer } from './CarStationLayer'
import { RouteLayers } from './RouteLayers'
import { TrafficLayer } from './TrafficLayer'
import { selectCarDisplay } from '../../store/car'
import { BaseMap, UserPositionLayer } from '../../ui/map'

/** Every layer stays mounted, because Mapbox would put a layer that mounts later above the stations. */
export function CarMap() {
  const insets = useSelector(state => selectCarDisplay(state).insets)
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

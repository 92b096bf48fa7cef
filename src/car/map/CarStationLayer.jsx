import { useSelector } from 'react-redux'

import { selectCarStations, selectTargetId } from '../../store/car'
import { StationLayer } from '../../ui/map'

export function CarStationLayer() {
  const stations = useSelector(selectCarStations)
  const targetId = useSelector(selectTargetId)
  return <StationLayer stations={stations} selectedId={targetId} />
}

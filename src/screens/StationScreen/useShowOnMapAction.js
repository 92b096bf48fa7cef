import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { showStationOnMap } from '../../store/map'
import { isStationOnMap, selectAgeReferenceAt } from '../../store/stations'

/** Returns `{ icon, label, onPress }`, or null if `station` has no marker. */
export function useShowOnMapAction(station) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasMarker = useSelector(state => station !== null && isStationOnMap(station, selectAgeReferenceAt(state)))
  if (!hasMarker) return null
  return {
    icon: 'map-marker-outline',
    label: t('station.showOnMap'),
    onPress: () => dispatch(showStationOnMap(station.id))
  }
}

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { openStationSheet, selectHighlightedStation, selectLockedStationId } from '../../../store/map'
import { spellCallsign } from '../../../tools/spellCallsign'
import { MapButton } from '../../../ui/map'

const selectUnlockedStationId = state => (selectLockedStationId(state) ? null : selectHighlightedStation(state)?.id)

/** Locks the camera to the selected station again after a gesture. */
export function LockButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const stationId = useSelector(selectUnlockedStationId)
  if (!stationId) return null
  return (
    <MapButton
      icon="image-filter-center-focus"
      label={t('map.lock.start', { stationId: spellCallsign(stationId) })}
      onPress={() => dispatch(openStationSheet(stationId))}
    />
  )
}

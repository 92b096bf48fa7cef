import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectHasFollowedMarkers, selectMapFilter, showFollowedOnMap } from '../../../store/map'
import { MapButton } from '../../../ui/map'

const selectIsAvailable = state => selectMapFilter(state) === 'followed' && selectHasFollowedMarkers(state)

export function FitFollowedButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isAvailable = useSelector(selectIsAvailable)
  if (!isAvailable) return null
  return (
    <MapButton
      icon="fit-to-screen-outline"
      label={t('map.showFollowed')}
      onPress={() => dispatch(showFollowedOnMap())}
    />
  )
}

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { centerMapOnUser } from '../../../store/map'
import { usePermission, useUserPosition } from '../../../ui'
import { MapButton } from '../../../ui/map'

/** Also runs the GPS for the map's position marker, so it stays mounted while hidden. */
export function CenterButton({ isHidden }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isGranted } = usePermission('location')
  const position = useUserPosition()
  if (isHidden || !isGranted) return null
  return (
    <MapButton
      icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
      label={t('map.centerOnMe')}
      onPress={() => dispatch(centerMapOnUser())}
    />
  )
}

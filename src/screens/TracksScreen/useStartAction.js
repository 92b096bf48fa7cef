import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { startRecording } from '../../store/tracks'
import { usePermission } from '../../ui'

/** Returns the props of the button that starts a recording, or that opens the settings while location is blocked. */
export function useStartAction() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const permission = usePermission('location')
  if (permission.status === 'blocked') return permission.action
  return {
    label: t('tracks.start'),
    icon: 'record-circle-outline',
    variant: 'transmit',
    isDisabled: permission.status === 'unavailable',
    onPress: () => dispatch(startRecording())
  }
}

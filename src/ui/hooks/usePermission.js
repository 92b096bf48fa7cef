import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { requestPermission, selectPermissionStatus } from '../../store/permissions'

/** Returns a permission's state, and as `action` the `{ label, onPress }` of a button that obtains it. */
export function usePermission(name) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(state => selectPermissionStatus(state, name))
  return {
    status,
    isGranted: status === 'granted',
    action: {
      label: status === 'blocked' ? t('permissions.openSettings') : t(`permissions.allow.${name}`),
      onPress: () => dispatch(requestPermission(name))
    }
  }
}

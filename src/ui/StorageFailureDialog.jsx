import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { ConfirmDialog } from './ConfirmDialog'
import { discardUnreadableData, selectHasReadFailure, setHasReadFailure } from '../store/persistence'

export function StorageFailureDialog() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <ConfirmDialog
      isVisible={useSelector(selectHasReadFailure)}
      title={t('storage.readFailedTitle')}
      description={t('storage.readFailedDescription')}
      cancelLabel={t('storage.keep')}
      confirmLabel={t('storage.discard')}
      isDestructive
      onConfirm={() => dispatch(discardUnreadableData())}
      onDismiss={() => dispatch(setHasReadFailure(false))}
    />
  )
}

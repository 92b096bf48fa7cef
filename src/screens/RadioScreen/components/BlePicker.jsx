import { useTranslation } from 'react-i18next'

import { BleScanResults } from './BleScanResults'
import { EmptyState, usePermission } from '../../../ui'

export function BlePicker() {
  const { t } = useTranslation()
  const { status, isGranted, action } = usePermission('bluetooth')

  if (isGranted) return <BleScanResults />
  if (status === 'unavailable') {
    return (
      <EmptyState
        isInline
        icon="bluetooth-off"
        title={t('radio.scan.failedTitle')}
        description={t('radio.errors.bluetoothUnsupported')}
      />
    )
  }
  return (
    <EmptyState
      isInline
      icon="bluetooth"
      title={t('radio.scan.permissionTitle')}
      description={t('radio.errors.permissionDenied')}
      action={action}
    />
  )
}

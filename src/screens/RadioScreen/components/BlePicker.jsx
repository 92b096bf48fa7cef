import { useTranslation } from 'react-i18next'

import { BleScanResults } from './BleScanResults'
import { ScanStatusCard } from './ScanStatusCard'
import { usePermission } from '../../../ui'

export function BlePicker() {
  const { t } = useTranslation()
  const { status, isGranted, action } = usePermission('bluetooth')

  if (isGranted) return <BleScanResults />
  if (status === 'unavailable') {
    return (
      <ScanStatusCard
        tone="inactive"
        icon="bluetooth-off"
        title={t('radio.scan.failedTitle')}
        description={t('radio.errors.bluetoothUnsupported')}
      />
    )
  }
  return (
    <ScanStatusCard
      tone="info"
      icon="bluetooth"
      title={t('radio.scan.permissionTitle')}
      description={t('radio.errors.permissionDenied')}
      action={action}
    />
  )
}

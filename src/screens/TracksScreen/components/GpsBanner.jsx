import { useTranslation } from 'react-i18next'

import { Banner, usePermission, useServices } from '../../../ui'
import { useGpsStatus } from '../useGpsStatus'

/** Explains why no points are being recorded. It renders nothing while the GPS is good. */
export function GpsBanner() {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const permission = usePermission('location')
  const { status, icon, tone } = useGpsStatus()
  if (status === 'good') return null

  const actionByStatus = {
    noPermission: permission.action,
    approximate: { label: t('permissions.openSettings'), onPress: () => permissions.openSettings() }
  }
  const action = actionByStatus[status]
  return <Banner icon={icon} tone={tone} message={t(`tracks.gps.${status}.description`)} action={action} />
}

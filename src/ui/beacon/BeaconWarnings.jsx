import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../store/beacon'
import { selectTransmitAvailability } from '../../store/outbox'
import { Banner } from '../Banner'
import { usePermission } from '../hooks/usePermission'
import { useRemedyAction } from '../transmit'

export function BeaconWarnings() {
  const { t } = useTranslation()
  const { lastSentBeacon, failureReason, backgroundIssue } = useSelector(selectBeaconStatus)
  const { onlyPath } = useSelector(selectTransmitAvailability)
  const remedyAction = useRemedyAction()
  const backgroundAction = usePermission('backgroundLocation').action
  const failureText = failureReason && t([`transmit.failures.${failureReason}`, `beacon.reasons.${failureReason}`])
  return (
    <>
      {failureText && (
        <Banner tone="error" icon="alert-circle-outline" message={t('beacon.failed', { reason: failureText })} />
      )}
      {onlyPath && (
        <Banner tone="warning" icon="call-split" message={t(`transmit.onlyPath.${onlyPath}`)} action={remedyAction} />
      )}
      {lastSentBeacon?.isApproximate && (
        <Banner tone="warning" icon="map-marker-radius-outline" message={t('beacon.approximate')} />
      )}
      {backgroundIssue === 'noPermission' && (
        <Banner
          tone="warning"
          icon="cellphone-lock"
          message={t('beacon.backgroundIssues.noPermission')}
          action={backgroundAction}
        />
      )}
      {backgroundIssue === 'serviceRefused' && (
        <Banner tone="warning" icon="cellphone-lock" message={t('beacon.backgroundIssues.serviceRefused')} />
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { dismissRecovery } from '../../../store/tracks'
import { DismissibleBanner, useFormatters } from '../../../ui'

export function RecoveryBanner({ isPaused, interruptedAt }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatTime } = useFormatters()
  const messageKey = isPaused ? 'tracks.recovery.paused' : 'tracks.recovery.resumed'
  return (
    <DismissibleBanner
      icon="backup-restore"
      tone="success"
      message={t(messageKey, { time: formatTime(interruptedAt) })}
      dismissLabel={t('tracks.recovery.dismiss')}
      onDismiss={() => dispatch(dismissRecovery())}
    />
  )
}

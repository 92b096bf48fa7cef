import { SECOND_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'

import { Text, useFormatters, useNow } from '../../../ui'

export function ReconnectCountdown({ reconnectAt }) {
  const { t } = useTranslation()
  const { formatDuration } = useFormatters()
  const now = useNow(SECOND_MS)
  const remainingSeconds = Math.max(Math.round((reconnectAt - now) / SECOND_MS), 1)
  return (
    <Text variant="secondary" color="onSurfaceVariant">
      {t('radio.link.nextAttempt', { duration: formatDuration(remainingSeconds * SECOND_MS) })}
    </Text>
  )
}

import { MINUTE_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'

import { Text, useFormatters, useServerNow } from '../../../ui'

const MIN_SHOWN_DIFFERENCE_MS = 15 * MINUTE_MS

/** Shows the age of a report that is older than the station's last packet, whose age the heading shows. */
export function ReportAge({ station, reportedAt, style }) {
  const { t } = useTranslation()
  const { formatRelativeTime } = useFormatters()
  const now = useServerNow()
  if (station.lastHeardAt - reportedAt < MIN_SHOWN_DIFFERENCE_MS) return null
  return (
    <Text variant="label" color="onSurfaceVariant" style={style}>
      {t('station.reported', { relativeTime: formatRelativeTime(reportedAt, now) })}
    </Text>
  )
}

import { useTranslation } from 'react-i18next'

import { spellCallsign } from '../../tools/spellCallsign'
import { useFormatters } from '../hooks/useFormatters'
import { useNow } from '../hooks/useNow'
import { Text } from '../Text'

export function LastBeaconText({ beacon }) {
  const { t } = useTranslation()
  const { formatShortRelativeTime } = useFormatters()
  const now = useNow()
  const formatRepeats = stationIds => t('beacon.repeatedBy', { digipeaters: stationIds.join(', ') })
  return (
    <>
      <Text variant="secondary" color="onSurfaceVariant">
        {beacon
          ? t(`beacon.lastSent.${beacon.via}`, { age: formatShortRelativeTime(beacon.sentAt, now) })
          : t('beacon.lastSent.never')}
      </Text>
      {beacon?.repeatedBy.length > 0 && (
        <Text variant="secondary" color="success" aria-label={formatRepeats(beacon.repeatedBy.map(spellCallsign))}>
          {formatRepeats(beacon.repeatedBy)}
        </Text>
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../store/beacon'
import { spellCallsign } from '../../tools/spellCallsign'
import { useFormatters } from '../hooks/useFormatters'
import { useNow } from '../hooks/useNow'
import { StatusHeading } from '../StatusHeading'
import { Text } from '../Text'
import { BeaconWarnings } from './BeaconWarnings'
import { RemedyButton } from './RemedyButton'
import { useActivityText } from './useActivityText'

const APPEARANCE_BY_ACTIVITY = {
  blocked: { icon: 'alert-circle-outline', tone: 'error' },
  off: { icon: 'access-point-off', tone: 'inactive' },
  ready: { icon: 'access-point', tone: 'info' },
  locating: { icon: 'crosshairs-gps', tone: 'info' },
  noFix: { icon: 'crosshairs-question', tone: 'error' },
  sending: { icon: 'access-point', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'inactive' },
  privacyZone: { icon: 'shield-home-outline', tone: 'info' },
  scheduled: { icon: 'access-point', tone: 'warning' }
}

/** The current activity and the last beacon. `children` are buttons, which warnings must not displace. */
export function BeaconStatus({ children }) {
  const { t } = useTranslation()
  const { formatShortRelativeTime } = useFormatters()
  const now = useNow()
  const { activity, lastSentBeacon } = useSelector(selectBeaconStatus)
  const { title } = useActivityText()

  const digipeaterIds = lastSentBeacon?.repeatedBy ?? []
  const formatRepeats = stationIds => t('beacon.repeatedBy', { digipeaters: stationIds.join(', ') })
  const description = lastSentBeacon
    ? t(`beacon.lastSent.${lastSentBeacon.via}`, { age: formatShortRelativeTime(lastSentBeacon.sentAt, now) })
    : t('beacon.lastSent.never')

  return (
    <>
      <StatusHeading title={title} description={description} {...APPEARANCE_BY_ACTIVITY[activity]}>
        {digipeaterIds.length > 0 && (
          <Text variant="secondary" color="success" aria-label={formatRepeats(digipeaterIds.map(spellCallsign))}>
            {formatRepeats(digipeaterIds)}
          </Text>
        )}
      </StatusHeading>
      <RemedyButton />
      {children}
      <BeaconWarnings />
    </>
  )
}

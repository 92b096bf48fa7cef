import { MINUTE_MS, SECOND_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../store/beacon'
import { useFormatters } from '../hooks/useFormatters'
import { useNow } from '../hooks/useNow'

function roundCountdownMs(remainingMs) {
  const stepMs = remainingMs > MINUTE_MS ? MINUTE_MS : SECOND_MS
  return Math.max(Math.round(remainingMs / stepMs), 1) * stepMs
}

/** Returns what beaconing is doing, as a `title` and as a `caption` that fits on a button. */
export function useActivityText() {
  const { t } = useTranslation()
  const { formatDuration, formatShortRelativeTime } = useFormatters()
  const { activity, blockReason, nextDueAt, lastSentBeacon, failureReason } = useSelector(selectBeaconStatus)
  const isScheduled = activity === 'scheduled'
  const now = useNow(isScheduled ? SECOND_MS : undefined)
  const countdown = isScheduled ? formatDuration(roundCountdownMs(nextDueAt - now)) : null

  function getCaption() {
    if (blockReason) return t(`beacon.captions.${blockReason}`)
    if (failureReason && (isScheduled || activity === 'ready')) return t('beacon.captions.failed')
    if (lastSentBeacon && activity === 'ready') {
      return t('beacon.captions.sent', { age: formatShortRelativeTime(lastSentBeacon.sentAt, now) })
    }
    return t(`beacon.captions.${activity}`, { countdown })
  }

  return {
    title: blockReason ? t(`beacon.reasons.${blockReason}`) : t(`beacon.activities.${activity}`, { countdown }),
    caption: getCaption()
  }
}

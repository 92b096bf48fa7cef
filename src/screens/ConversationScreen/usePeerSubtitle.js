import { useTranslation } from 'react-i18next'

import { useFormatters, useServerNow, useUserPosition } from '../../ui'
import { isServiceId } from '../../ui/messages'
import { describeRelativePosition, getRelativePosition, joinDetails } from '../../ui/stations'

/** Returns what a service does, or a line such as "8.9 km SSE · 5 min ago". `station` is null if it is unknown. */
export function usePeerSubtitle(peer, station) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const userPosition = useUserPosition()
  const now = useServerNow()
  if (isServiceId(peer)) return t(`messages.services.${peer}`)
  if (!station) return null

  const relativePosition = getRelativePosition(userPosition, station)
  return joinDetails([
    relativePosition && describeRelativePosition(relativePosition, { t, formatters }),
    formatters.formatShortRelativeTime(station.lastHeardAt, now)
  ])
}

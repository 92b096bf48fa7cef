import { useTranslation } from 'react-i18next'

import { isServiceId } from './aprsServices'
import { useFormatters } from '../hooks/useFormatters'
import { useServerNow } from '../hooks/useNow'
import { useUserPosition } from '../hooks/useUserPosition'
import { describeRelativePosition, getRelativePosition, joinDetails, useStation } from '../stations'

/** Returns what a service does, a line such as "8.9 km SSE · 5 min ago", or null for an unknown station. */
export function usePeerDescription(peer) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const station = useStation(peer)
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

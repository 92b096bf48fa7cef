import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { describeRelativePosition, getRelativePosition } from './describeStation'
import { selectIsOffline } from '../../store/connection'
import { isStationMuted, selectAgeReferenceAt, selectStationById } from '../../store/stations'
import { useFormatters } from '../hooks/useFormatters'
import { useServerNow } from '../hooks/useNow'
import { useUserPosition } from '../hooks/useUserPosition'

/** Returns the station, or null if it is unknown. */
export function useStation(stationId) {
  return useSelector(state => selectStationById(state, stationId))
}

export function useIsStationMuted(station) {
  return useSelector(
    state =>
      !station || isStationMuted(station, { now: selectAgeReferenceAt(state), isOffline: selectIsOffline(state) })
  )
}

/** Returns "8.9 km SSE · heard a minute ago", or null for an unknown station. It runs the GPS while visible. */
export function useStationSummary(stationId) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const station = useStation(stationId)
  const userPosition = useUserPosition()
  const now = useServerNow()
  if (!station) return null

  const relativeTime = formatters.formatRelativeTime(station.lastHeardAt, now)
  const relativePosition = getRelativePosition(userPosition, station)
  if (!relativePosition) return t('station.heard', { relativeTime })
  const distance = describeRelativePosition(relativePosition, { t, formatters })
  return t('station.heardAtDistance', { distance, relativeTime })
}

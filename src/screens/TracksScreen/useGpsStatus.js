import { useSelector } from 'react-redux'

import { selectGpsStatus } from '../../store/tracks'
import { useNow } from '../../ui'

const APPEARANCE_BY_STATUS = {
  good: { icon: 'crosshairs-gps', tone: 'success' },
  waiting: { icon: 'satellite-variant', tone: 'info' },
  weak: { icon: 'signal-cellular-1', tone: 'warning' },
  approximate: { icon: 'map-marker-radius-outline', tone: 'warning' },
  unavailable: { icon: 'crosshairs-off', tone: 'warning' },
  noPermission: { icon: 'map-marker-off-outline', tone: 'error' }
}

/** Returns the `status` of selectGpsStatus with its `icon` and `tone`. */
export function useGpsStatus() {
  const now = useNow()
  const status = useSelector(state => selectGpsStatus(state, now))
  return { status, ...APPEARANCE_BY_STATUS[status] }
}

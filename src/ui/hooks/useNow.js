import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectClockOffsetMs } from '../../store/connection'
import { selectHasVisibleScreen } from '../../store/runtime'

const DEFAULT_REFRESH_INTERVAL_MS = 15_000

/** Returns the phone's time, refreshed every `intervalMs` while a screen is visible. */
export function useNow(intervalMs = DEFAULT_REFRESH_INTERVAL_MS) {
  const hasVisibleScreen = useSelector(selectHasVisibleScreen)
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    if (!hasVisibleScreen) return undefined
    const refreshNow = () => setNow(Date.now())
    refreshNow()
    const timerId = setInterval(refreshNow, intervalMs)
    return () => clearInterval(timerId)
  }, [hasVisibleScreen, intervalMs])

  return now
}

/** Like useNow, on the server's clock. Use it for the age of stations, packets and messages. */
export function useServerNow(intervalMs) {
  return useNow(intervalMs) + useSelector(selectClockOffsetMs)
}

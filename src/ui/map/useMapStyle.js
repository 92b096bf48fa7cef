import { useCallback, useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectConnectionStatus } from '../../store/connection'
import { useTheme } from '../../styles'

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11'
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11'
// Offline, Mapbox can report a failed request and still load the style from its cache a moment later.
const TIMEOUT_MS_BY_LOAD_STATUS = { loading: 8000, loadingAfterError: 2000 }

function buildFallbackStyleJson(backgroundColor) {
  const backgroundLayer = { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } }
  return JSON.stringify({ version: 8, sources: {}, layers: [backgroundLayer] })
}

/**
 * Returns the MapView's style props. A map draws no layers until it has a style, so a Mapbox style that is neither
 * cached nor reachable is replaced by a local one, and requested again when the connection returns.
 */
export function useMapStyle() {
  const { dark, colors } = useTheme()
  const isOnline = useSelector(state => selectConnectionStatus(state) === 'online')
  const styleURL = dark ? DARK_STYLE_URL : LIGHT_STYLE_URL
  const [result, setResult] = useState(null)
  const loadStatus = result?.styleURL === styleURL ? result.loadStatus : 'loading'

  // Once the style has loaded, an error concerns a single tile.
  const handleError = useCallback(
    () =>
      setResult(current => (current?.styleURL === styleURL ? current : { styleURL, loadStatus: 'loadingAfterError' })),
    [styleURL]
  )
  const handleLoad = useCallback(() => setResult({ styleURL, loadStatus: 'loaded' }), [styleURL])
  const retryStyle = useCallback(() => setResult(current => (current?.loadStatus === 'failed' ? null : current)), [])

  useEffect(() => {
    const timeoutMs = TIMEOUT_MS_BY_LOAD_STATUS[loadStatus]
    if (!timeoutMs) return undefined
    const timerId = setTimeout(() => setResult({ styleURL, loadStatus: 'failed' }), timeoutMs)
    return () => clearTimeout(timerId)
  }, [loadStatus, styleURL])

  useEffect(() => {
    if (isOnline) retryStyle()
  }, [isOnline, retryStyle])

  if (loadStatus === 'failed') {
    return { isFallback: true, retryStyle, styleProps: { styleJSON: buildFallbackStyleJson(colors.surfaceVariant) } }
  }
  return {
    isFallback: false,
    retryStyle,
    styleProps: { styleURL, onDidFinishLoadingStyle: handleLoad, onMapLoadingError: handleError }
  }
}

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { InitializedMap } from './InitializedMap'
import { useStyles } from '../../styles'
import { EmptyState } from '../EmptyState'
import { useServices } from '../ServicesContext'

/** Returns 'pending', 'ready', 'missingToken' or 'failed'. */
export function useMapInitialization() {
  const { map } = useServices()
  const [status, setStatus] = useState('pending')

  useEffect(() => {
    map.initialize().then(
      () => setStatus('ready'),
      error => setStatus(error.code === 'missingToken' ? 'missingToken' : 'failed')
    )
  }, [map])

  return status
}

/**
 * A north-up map in the current theme that fills its parent. Its children are a Camera and layers.
 * `onViewportChange({ center, zoom, bounds })` is called when the camera stops, and `onGesture()` on each frame of a
 * gesture; memoize both. Other props go to the MapView.
 */
export function BaseMap({ style, ...mapProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const status = useMapInitialization()
  const hasFailed = status === 'missingToken' || status === 'failed'
  return (
    <View style={[styles.container, style]}>
      {status === 'ready' && <InitializedMap {...mapProps} />}
      {hasFailed && (
        <EmptyState
          icon="map-marker-off"
          title={t('map.unavailable.title')}
          description={t(`map.unavailable.${status}`)}
        />
      )}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background }
})

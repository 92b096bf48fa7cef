import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TrackCamera } from './TrackCamera'
import { TrackMarker } from './TrackMarker'
import { useMapHeight } from './useMapHeight'
import { useStyles } from '../../styles'
import { splitSegments } from '../../tools/trackOutline'
import { BaseMap, MapButton, PathLayer } from '../map'

/** A map that fits a track's `points`, at least one, until it is moved. Children are layers. */
export function TrackMap({ points, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isFitted, setIsFitted] = useState(true)
  const [isEnlarged, setIsEnlarged] = useState(false)
  const [mapLayout, setMapLayout] = useState(null)
  const height = useMapHeight(isEnlarged)
  const segments = useMemo(() => splitSegments(points), [points])
  const handleGesture = useCallback(() => setIsFitted(false), [])

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setMapLayout(nativeEvent.layout)}>
      <BaseMap
        // On Android, the surrounding scroll view would otherwise take over a vertical pan.
        requestDisallowInterceptTouchEvent
        accessibilityLabel={t('tracks.mapLabel')}
        onGesture={handleGesture}
      >
        <TrackCamera positions={points} isFitted={isFitted} mapLayout={mapLayout} />
        <PathLayer id="track" segments={segments} color="tertiary" />
        <TrackMarker isHollow id="trackStart" position={points[0]} color="success" />
        {children}
      </BaseMap>
      <MapButton
        icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
        label={isEnlarged ? t('tracks.shrinkMap') : t('tracks.enlargeMap')}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={styles.sizeButton}
      />
      {!isFitted && (
        <MapButton
          icon="fit-to-screen-outline"
          label={t('tracks.showWholeTrack')}
          onPress={() => setIsFitted(true)}
          style={styles.fitButton}
        />
      )}
    </View>
  )
}

const createStyles = ({ space }) => ({
  sizeButton: { position: 'absolute', top: space * 1.5, right: space * 1.5 },
  fitButton: { position: 'absolute', right: space * 1.5, bottom: space * 1.5 }
})

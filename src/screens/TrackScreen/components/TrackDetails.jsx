import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ElevationSection } from './ElevationSection'
import { TrackFigures } from './TrackFigures'
import { useStyles } from '../../../styles'
import { Banner, EmptyState, ScrollContent } from '../../../ui'
import { TrackMap, TrackMapPlaceholder, TrackMarker } from '../../../ui/tracks'
import { useTrackOutline } from '../useTrackOutline'

export function TrackDetails({ track }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { outline, reloadOutline } = useTrackOutline(track.id)
  const [touchedPoint, setTouchedPoint] = useState(null)

  if (outline?.points.length === 0) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('tracks.unreadable.title')}
        description={t('tracks.unreadable.description')}
        action={{ label: t('common.retry'), icon: 'refresh', variant: 'tonal', onPress: reloadOutline }}
      />
    )
  }
  return (
    <ScrollContent>
      {outline ? (
        <TrackMap points={outline.points}>
          <TrackMarker id="trackEnd" position={outline.points.at(-1)} color="onSurface" />
          <TrackMarker id="touchedPoint" position={touchedPoint} color="primary" />
        </TrackMap>
      ) : (
        <TrackMapPlaceholder icon="map-marker-path" />
      )}
      <View style={styles.summary}>
        {outline && !outline.isComplete && (
          <Banner
            icon="file-alert-outline"
            tone="warning"
            message={t('tracks.unreadable.partly')}
            action={{ label: t('common.retry'), onPress: reloadOutline }}
          />
        )}
        <TrackFigures track={track} />
      </View>
      <ElevationSection statistics={track.statistics} points={outline?.points} onTouchedPointChange={setTouchedPoint} />
    </ScrollContent>
  )
}

const createStyles = ({ space, sizes }) => ({
  summary: { gap: space * 2, paddingTop: sizes.margin, paddingHorizontal: sizes.margin }
})

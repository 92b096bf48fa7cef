import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { TrackThumbnail } from './TrackThumbnail'
import { selectTrackById } from '../../../store/tracks'
import { ListRow, Text, useFormatters, useNow } from '../../../ui'

export const TrackRow = memo(function TrackRow({ trackId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDay, formatDuration, formatMeasurement } = useFormatters()
  const now = useNow()
  const track = useSelector(state => selectTrackById(state, trackId))
  if (!track) return null

  const distance = formatMeasurement('distanceM', track.statistics.distanceM)
  return (
    <ListRow
      hasDivider
      leading={<TrackThumbnail path={track.thumbnailPath} />}
      title={
        <Text variant="bodyStrong" numberOfLines={2}>
          {track.name}
        </Text>
      }
      description={t('tracks.rowSummary', { distance, duration: formatDuration(track.durationMs) })}
      trailing={
        <Text variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
          {formatDay(track.startedAt, now)}
        </Text>
      }
      onPress={() => navigation.navigate('Track', { trackId })}
    />
  )
})

import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { TrackThumbnail } from './TrackThumbnail'
import { selectTrackById } from '../../../store/tracks'
import { useStyles } from '../../../styles'
import { ListRow, Text, useFormatters, useNow } from '../../../ui'

export const TrackRow = memo(function TrackRow({ trackId }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDay, formatDuration, formatMeasurement } = useFormatters()
  const now = useNow()
  const track = useSelector(state => selectTrackById(state, trackId))
  if (!track) return null

  const distance = formatMeasurement('distanceM', track.statistics.distanceM)
  const lines = (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {track.name}
      </Text>
      <View style={styles.details}>
        <Text variant="secondary" color="onSurfaceVariant">
          {t('tracks.rowSummary', { distance, duration: formatDuration(track.durationMs) })}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatDay(track.startedAt, now)}
        </Text>
      </View>
    </>
  )
  return (
    <ListRow
      hasDivider
      leading={<TrackThumbnail path={track.thumbnailPath} />}
      title={lines}
      trailing={null}
      onPress={() => navigation.navigate('Track', { trackId })}
    />
  )
})

const createStyles = ({ space }) => ({
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space
  }
})

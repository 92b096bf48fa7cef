import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { describeWeather } from './describeStation'
import { MotionMeasurements } from './MotionMeasurements'
import { StationActions } from './StationActions'
import { StationHeading } from './StationHeading'
import { useFollowAction } from './useFollowAction'
import { useStation } from './useStation'
import { useStyles } from '../../styles'
import { Button } from '../Button'
import { Callsign } from '../Callsign'
import { useFormatters } from '../hooks/useFormatters'
import { useSizeClass } from '../hooks/useSizeClass'
import { IconButton } from '../IconButton'
import { SkeletonList } from '../SkeletonList'
import { Text } from '../Text'

// In a narrower window the three buttons fit on one line only without icons.
const MIN_WIDTH_FOR_ICONS_PT = 384

/** The content of the map's Station sheet. */
export function StationOverview({ stationId }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const formatters = useFormatters()
  const navigation = useNavigation()
  const { width } = useWindowDimensions()
  const { isNarrow, hasLargeText } = useSizeClass()
  const station = useStation(stationId)
  const followAction = useFollowAction(stationId, 'tertiary')
  if (!station) return <SkeletonList rowCount={2} />

  const weatherText = station.weather && describeWeather(station.weather, { t, formatters })
  const remark = station.comment ?? station.statusText
  const actions = (
    <StationActions
      station={station}
      messageVariant="primary"
      hasIcons={width >= MIN_WIDTH_FOR_ICONS_PT && !hasLargeText}
    >
      <Button
        variant="tonal"
        label={t('station.details')}
        onPress={() => navigation.navigate('Station', { stationId })}
      />
    </StationActions>
  )
  return (
    <View style={[styles.overview, isNarrow && styles.narrowOverview]}>
      <StationHeading
        station={station}
        title={<Callsign role="heading" stationId={stationId} variant="callsignLarge" maxFontSizeMultiplier={1.3} />}
        trailing={<IconButton style={styles.followButton} {...followAction} />}
      />
      {/* With large text the sheet scrolls, so the actions come first. */}
      {hasLargeText && actions}
      <MotionMeasurements station={station} />
      {Boolean(weatherText) && <Text variant="bodyStrong">{weatherText}</Text>}
      {Boolean(remark) && <Text numberOfLines={3}>{remark}</Text>}
      {station.ambiguityDigitCount > 0 && (
        <Text variant="secondary" color="onSurfaceVariant">
          {t('station.position.approximate')}
        </Text>
      )}
      {!hasLargeText && actions}
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  overview: { gap: space * 2, paddingHorizontal: sizes.margin, paddingBottom: sizes.margin },
  narrowOverview: { gap: space },
  followButton: { marginLeft: -space * 1.5, marginRight: -space }
})

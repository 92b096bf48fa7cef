import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Banner, Text, useFormatters, useServerNow } from '../../../ui'
import { SendToCarButton } from '../../../ui/car'
import { getStationKindName, MotionMeasurements, StationActions, StationHeading } from '../../../ui/stations'

export function StationIntro({ station }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatRelativeTime } = useFormatters()
  const now = useServerNow()
  return (
    <View style={styles.intro}>
      <StationHeading station={station} title={<Text variant="bodyStrong">{getStationKindName(station, t)}</Text>} />
      {station.isKilled && <Banner icon="map-marker-off-outline" tone="warning" message={t('station.killed')} />}
      <MotionMeasurements station={station} />
      {Boolean(station.comment) && <Text selectable>{station.comment}</Text>}
      {Boolean(station.statusText) && (
        <View>
          <Text variant="caption" color="onSurfaceVariant">
            {t('station.status', { relativeTime: formatRelativeTime(station.statusAt, now) })}
          </Text>
          <Text selectable>{station.statusText}</Text>
        </View>
      )}
      <View style={styles.actions}>
        <StationActions station={station} />
        <SendToCarButton stationId={station.id} />
      </View>
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  intro: { gap: space * 1.75, paddingHorizontal: sizes.margin, paddingTop: space * 1.75 },
  actions: { gap: space }
})

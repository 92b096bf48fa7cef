import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text, useFormatters } from '../../../ui'

export function WindSummary({ weather: { windSpeedKmh, windDirDeg, gustKmh } }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { getMeasurement, formatMeasurement, formatCompassPoint } = useFormatters()
  const speed = windSpeedKmh === null ? null : getMeasurement('speedKmh', windSpeedKmh)
  const direction = windDirDeg === null || windSpeedKmh === 0 ? null : formatCompassPoint(windDirDeg)
  const gusts = gustKmh === null ? null : t('station.weather.gusts', { speed: formatMeasurement('speedKmh', gustKmh) })
  if (!speed && !direction && !gusts) return null

  const suffix = [speed?.unit, direction].filter(Boolean).join(' ')
  const label = [t('station.weather.charts.windSpeedKmh'), speed?.value, suffix, gusts].filter(Boolean).join(' ')
  return (
    <View accessible aria-label={label} style={styles.wind}>
      {/* `windDirDeg` is the wind's origin, and the arrow points downwind. */}
      {direction ? (
        <Icon name="navigation" size={28} color="primary" rotationDeg={windDirDeg + 180} />
      ) : (
        <Icon name="weather-windy" size={28} color="primary" />
      )}
      <View style={styles.texts}>
        <View style={styles.figure}>
          {speed && <Text variant="measurement">{speed.value}</Text>}
          <Text variant="secondary" color="onSurfaceVariant">
            {suffix}
          </Text>
        </View>
        {gusts && (
          <Text variant="caption" color="onSurfaceVariant">
            {gusts}
          </Text>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ space }) => ({
  wind: { flexDirection: 'row', alignItems: 'center', gap: space * 1.25, maxWidth: '100%' },
  texts: { flexShrink: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space / 2 }
})

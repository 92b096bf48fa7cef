import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ReportAge } from './ReportAge'
import { WeatherCharts } from './WeatherCharts'
import { WindSummary } from './WindSummary'
import { useStyles } from '../../../styles'
import { Card, Section, Text, useFormatters } from '../../../ui'
import { MeasurementList } from '../../../ui/stations'
import { getReportedFields } from '../weatherFields'

const GRID_FIELD_NAMES = ['pressureHpa', 'humidityPct', 'rainMm1h', 'rainMm24h']

export function WeatherSection({ station }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { getMeasurement } = useFormatters()
  const { weather } = station
  const temperature = weather.tempC !== null && getMeasurement('tempC', weather.tempC)
  const measurements = getReportedFields(weather, GRID_FIELD_NAMES).map(({ name, quantity }) => ({
    label: t(`station.weather.fields.${name}`),
    ...getMeasurement(quantity, weather[name])
  }))
  return (
    <Section title={t('station.weather.title')} isPadded>
      <Card>
        <ReportAge station={station} reportedAt={station.weatherAt} />
        <View style={styles.headline}>
          {temperature && (
            <Text variant="measurementLarge" maxFontSizeMultiplier={1.5}>
              {temperature.value + temperature.unit}
            </Text>
          )}
          <WindSummary weather={weather} />
        </View>
        <MeasurementList measurements={measurements} />
        <WeatherCharts station={station} />
      </Card>
    </Section>
  )
}

const createStyles = ({ space }) => ({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space * 2,
    rowGap: space
  }
})

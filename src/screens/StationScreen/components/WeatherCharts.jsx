import { DAY_MS } from '@widepath/domain'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { ChartTabs } from './ChartTabs'
import { HistoryChart } from './HistoryChart'
import { selectWeatherSamples } from '../../../store/history'
import { useFormatters } from '../../../ui'
import { getReportedFields } from '../weatherFields'

const CHART_FIELD_NAMES = ['tempC', 'windSpeedKmh', 'pressureHpa', 'humidityPct', 'rainMm1h']
const PLOT_HEIGHT = 88

/** The last 24 hours of one weather value at a time. */
export function WeatherCharts({ station }) {
  const { t } = useTranslation()
  const { getMeasurement } = useFormatters()
  const samples = useSelector(state => selectWeatherSamples(state, station.id))
  const [selectedName, setSelectedName] = useState(null)
  const fields = getReportedFields(station.weather, CHART_FIELD_NAMES)
  const { name, quantity } = fields.find(field => field.name === selectedName) ?? fields[0] ?? {}
  const getValue = useCallback(weather => weather[name], [name])
  if (!name) return null

  const options = fields.map(field => ({ value: field.name, label: t(`station.weather.charts.${field.name}`) }))
  return (
    <>
      {samples.length > 1 && <ChartTabs options={options} value={name} onChange={setSelectedName} />}
      <HistoryChart
        name={t(`station.weather.charts.${name}`)}
        stationId={station.id}
        samples={samples}
        durationMs={DAY_MS}
        plotHeight={PLOT_HEIGHT}
        getValue={getValue}
        getMeasurement={value => getMeasurement(quantity, value)}
      />
    </>
  )
}

import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { HistoryChart } from './HistoryChart'
import { selectTelemetrySamples } from '../../../store/history'
import { useStyles } from '../../../styles'
import { getAnalogValue, getFractionDigitCount } from '../../../tools/telemetry'
import { Measurement, useFormatters } from '../../../ui'

const PLOT_HEIGHT = 64

/** The latest value of an analog channel, above its chart unless `chartDurationMs` is null. */
export function TelemetryChannel({ station, channel, chartDurationMs }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const samples = useSelector(state => selectTelemetrySamples(state, station.id))
  const getValue = useCallback(
    frame => getAnalogValue(frame, station.telemetryDefinition, channel.index),
    [station.telemetryDefinition, channel.index]
  )

  const name = channel.label ?? t('station.telemetry.channel', { number: channel.index + 1 })
  const getMeasurement = value => ({
    value: formatNumber(value, getFractionDigitCount(value)),
    unit: channel.unit ?? ''
  })
  const measurement = <Measurement label={name} {...getMeasurement(channel.value)} />
  if (chartDurationMs === null) return measurement

  return (
    <View style={styles.channel}>
      {measurement}
      <HistoryChart
        isOptional
        name={name}
        stationId={station.id}
        samples={samples}
        durationMs={chartDurationMs}
        plotHeight={PLOT_HEIGHT}
        getValue={getValue}
        getMeasurement={getMeasurement}
      />
    </View>
  )
}

const createStyles = ({ space }) => ({
  channel: { width: '100%', gap: space / 2, paddingBottom: space }
})

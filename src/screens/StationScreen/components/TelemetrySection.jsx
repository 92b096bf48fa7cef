import { DAY_MS } from '@widepath/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { ChartTabs } from './ChartTabs'
import { ReportAge } from './ReportAge'
import { TelemetryBits } from './TelemetryBits'
import { TelemetryChannel } from './TelemetryChannel'
import { selectHistoryDurationMs } from '../../../store/history'
import { selectPlanLimits } from '../../../store/premium'
import { useStyles } from '../../../styles'
import { getAnalogChannels } from '../../../tools/telemetry'
import { Card, MeasurementGrid, Section, Text } from '../../../ui'
import { PremiumBanner } from '../../../ui/premium'

export function TelemetrySection({ station }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { hasTelemetryCharts } = useSelector(selectPlanLimits)
  const historyDurationMs = useSelector(selectHistoryDurationMs)
  const [chartDurationMs, setChartDurationMs] = useState(DAY_MS)
  const { telemetry, telemetryDefinition } = station
  const channels = getAnalogChannels(telemetry, telemetryDefinition)
  const durationOptions = [
    { value: DAY_MS, label: t('chart.day') },
    { value: historyDurationMs, label: t('chart.week') }
  ]

  return (
    <Section title={t('station.telemetry.title')} isPadded>
      <Card>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong">{telemetryDefinition?.projectName || t('station.telemetry.latestValues')}</Text>
          {telemetry.seq !== null && (
            <Text variant="caption" color="onSurfaceVariant">
              {t('station.telemetry.frame', { sequenceNumber: telemetry.seq })}
            </Text>
          )}
        </View>
        <ReportAge station={station} reportedAt={station.telemetryAt} />
        {historyDurationMs > DAY_MS && channels.length > 0 && (
          <ChartTabs options={durationOptions} value={chartDurationMs} onChange={setChartDurationMs} />
        )}
        <MeasurementGrid>
          {channels.map(channel => (
            <TelemetryChannel
              key={channel.index}
              station={station}
              channel={channel}
              chartDurationMs={hasTelemetryCharts ? chartDurationMs : null}
            />
          ))}
        </MeasurementGrid>
        <TelemetryBits station={station} />
      </Card>
      {channels.length > 0 && <PremiumBanner reason="telemetryCharts" />}
    </Section>
  )
}

const createStyles = ({ space }) => ({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space
  }
})

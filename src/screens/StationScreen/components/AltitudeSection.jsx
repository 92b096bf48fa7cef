import { DAY_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { HistoryChart } from './HistoryChart'
import { selectPositionSamples } from '../../../store/history'
import { Card, Section, useFormatters } from '../../../ui'

const PLOT_HEIGHT = 96

const getAltitudeM = position => position.altitudeM

/** The flight profile of a balloon or an aircraft over the last 24 hours. */
export function AltitudeSection({ stationId }) {
  const { t } = useTranslation()
  const { getMeasurement } = useFormatters()
  const samples = useSelector(state => selectPositionSamples(state, stationId))
  return (
    <Section title={t('station.altitude')} isPadded>
      <Card>
        <HistoryChart
          name={t('station.altitude')}
          stationId={stationId}
          samples={samples}
          durationMs={DAY_MS}
          plotHeight={PLOT_HEIGHT}
          getValue={getAltitudeM}
          getMeasurement={altitudeM => getMeasurement('altitudeM', altitudeM)}
        />
      </Card>
    </Section>
  )
}

import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { ElevationProfile } from './ElevationProfile'
import { Card, MeasurementGrid, Section } from '../../../ui'
import { ChartPlaceholder } from '../../../ui/charts'
import { TrackFigure } from '../../../ui/tracks'

const PLOT_HEIGHT_PT = 96

/** `points` is undefined while the track loads. */
export const ElevationSection = memo(function ElevationSection({ statistics, points, onTouchedPointChange }) {
  const { t } = useTranslation()
  const { ascentM, descentM, maxAltitudeM } = statistics
  return (
    <Section isPadded title={t('tracks.elevation.title')}>
      <Card>
        {maxAltitudeM !== null && (
          <MeasurementGrid>
            <TrackFigure label={t('tracks.figures.ascent')} quantity="altitudeM" value={ascentM} />
            <TrackFigure label={t('tracks.figures.descent')} quantity="altitudeM" value={descentM} />
            <TrackFigure label={t('tracks.figures.maxAltitude')} quantity="altitudeM" value={maxAltitudeM} />
          </MeasurementGrid>
        )}
        {points ? (
          <ElevationProfile points={points} plotHeight={PLOT_HEIGHT_PT} onTouchedPointChange={onTouchedPointChange} />
        ) : (
          <ChartPlaceholder plotHeight={PLOT_HEIGHT_PT} />
        )}
      </Card>
    </Section>
  )
})

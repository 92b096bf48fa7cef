import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { downsamplePoints } from '../../../tools/timeSeries'
import { Text, useFormatters } from '../../../ui'
import { Chart } from '../../../ui/charts'

const getPointDistanceM = point => point.distanceM

function buildProfile(points) {
  const pointsWithAltitude = points.filter(point => point.altitudeM !== null)
  // A segment starts at the distance where the previous one ends, and a chart needs ascending distances.
  const distinctPoints = pointsWithAltitude.filter(
    (point, index) => point.distanceM !== pointsWithAltitude[index - 1]?.distanceM
  )
  return downsamplePoints(distinctPoints.map(point => ({ ...point, value: point.altitudeM })))
}

/** Charts the altitude of a track's `points` over their distance. Other props go to the Chart. */
export function ElevationProfile({ points, ...chartProps }) {
  const { t } = useTranslation()
  const { formatMeasurement, getMeasurement } = useFormatters()
  const profile = useMemo(() => buildProfile(points), [points])
  if (profile.length < 2) {
    return (
      <Text variant="secondary" color="onSurfaceVariant">
        {t('tracks.elevation.none')}
      </Text>
    )
  }

  const startM = profile[0].distanceM
  const endM = profile.at(-1).distanceM
  const formatDistance = distanceM => formatMeasurement('distanceM', distanceM)
  const formatPoint = ({ altitudeM, distanceM }) =>
    t('tracks.elevation.point', {
      altitude: formatMeasurement('altitudeM', altitudeM),
      distance: formatDistance(distanceM)
    })
  return (
    <Chart
      name={t('tracks.elevation.title')}
      points={profile}
      getX={getPointDistanceM}
      maxX={endM}
      axisLabels={[startM, (startM + endM) / 2, endM].map(formatDistance)}
      getMeasurement={altitudeM => getMeasurement('altitudeM', altitudeM)}
      formatPoint={formatPoint}
      {...chartProps}
    />
  )
}

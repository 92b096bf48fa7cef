import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { AltitudeSection } from './AltitudeSection'
import { OtherSsidsSection } from './OtherSsidsSection'
import { PathSection } from './PathSection'
import { PositionSection } from './PositionSection'
import { StationChipsSection } from './StationChipsSection'
import { StationIntro } from './StationIntro'
import { TelemetrySection } from './TelemetrySection'
import { WeatherSection } from './WeatherSection'
import { selectStationLoadStatus } from '../../../store/stations'
import { isAirborne } from '../../../tools/isAirborne'
import { Section } from '../../../ui'
import { FeedBanner } from '../../../ui/stations'
import { useRetry } from '../useRetry'

/** Everything above the packets. */
export function StationDetails({ station }) {
  const { t } = useTranslation()
  const hasFailed = useSelector(state => selectStationLoadStatus(state, station.id) === 'failed')
  const handleRetry = useRetry()
  return (
    <>
      <FeedBanner
        hasFailed={hasFailed}
        offlineMessage={t('station.offlineBanner')}
        failureMessage={t('station.failedBanner')}
        onRetry={handleRetry}
      />
      <StationIntro station={station} />
      {isAirborne(station) && station.altitudeM !== null && <AltitudeSection stationId={station.id} />}
      {station.weather && <WeatherSection station={station} />}
      {station.telemetry && <TelemetrySection station={station} />}
      <PathSection station={station} />
      {station.ownerCallsign ? (
        <StationChipsSection title={t('station.owner')} stationIds={[station.ownerCallsign]} />
      ) : (
        <OtherSsidsSection stationId={station.id} />
      )}
      {station.lat !== null && <PositionSection station={station} />}
      <Section title={t('station.packets.title')} />
    </>
  )
}

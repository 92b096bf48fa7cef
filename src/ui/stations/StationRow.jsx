import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { describeStation } from './describeStation'
import { RfTag } from './RfTag'
import { StationAge } from './StationAge'
import { StationDistance } from './StationDistance'
import { useIsStationMuted, useStation } from './useStation'
import { Callsign } from '../Callsign'
import { useFormatters } from '../hooks/useFormatters'
import { SummaryRow } from '../SummaryRow'
import { StationSymbol } from '../symbols'
import { Text } from '../Text'

/** A list row that selects its own station. `onPress` receives `stationId`; memoize it. */
export const StationRow = memo(function StationRow({ stationId, onPress }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const station = useStation(stationId)
  const isMuted = useIsStationMuted(station)
  const textColor = isMuted ? 'onSurfaceDisabled' : 'onSurface'
  const title = (
    <>
      <Callsign stationId={stationId} color={textColor} />
      {station?.source === 'rf' && <RfTag />}
    </>
  )
  return (
    <SummaryRow
      leading={<StationSymbol symbolTable={station?.symbolTable} symbolCode={station?.symbolCode} isMuted={isMuted} />}
      title={title}
      titleAccessory={station && <StationDistance station={station} color={textColor} />}
      onPress={() => onPress(stationId)}
    >
      <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.description}>
        {station ? describeStation(station, { t, formatters }) : t('station.notHeard')}
      </Text>
      {station && <StationAge lastHeardAt={station.lastHeardAt} />}
    </SummaryRow>
  )
})

const styles = StyleSheet.create({
  description: { flex: 1 }
})

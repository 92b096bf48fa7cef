import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { describeStation } from './describeStation'
import { RfTag } from './RfTag'
import { StationAge } from './StationAge'
import { StationDistance } from './StationDistance'
import { useIsStationMuted, useStation } from './useStation'
import { useStyles } from '../../styles'
import { Callsign } from '../Callsign'
import { useFormatters } from '../hooks/useFormatters'
import { StationSymbol } from '../symbols'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

/** A list row that selects its own station. `onPress` receives `stationId`; memoize it. */
export const StationRow = memo(function StationRow({ stationId, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const formatters = useFormatters()
  const station = useStation(stationId)
  const isMuted = useIsStationMuted(station)
  const textColor = isMuted ? 'onSurfaceDisabled' : 'onSurface'
  return (
    <Touchable style={styles.row} onPress={() => onPress(stationId)}>
      <StationSymbol symbolTable={station?.symbolTable} symbolCode={station?.symbolCode} isMuted={isMuted} />
      <View style={styles.texts}>
        <View style={[styles.line, styles.titleLine]}>
          <View style={styles.name}>
            <Callsign stationId={stationId} color={textColor} />
            {station?.source === 'rf' && <RfTag />}
          </View>
          {station && <StationDistance station={station} color={textColor} />}
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.description}>
            {station ? describeStation(station, { t, formatters }) : t('station.notHeard')}
          </Text>
          {station && <StationAge lastHeardAt={station.lastHeardAt} />}
        </View>
      </View>
    </Touchable>
  )
})

const createStyles = ({ colors, space, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.margin,
    paddingVertical: space * 1.5,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: space },
  titleLine: { flexWrap: 'wrap' },
  name: { flexDirection: 'row', alignItems: 'center', gap: space * 0.75 },
  description: { flex: 1 }
})

import { View } from 'react-native'

import { RfTag } from './RfTag'
import { useIsStationMuted, useStationSummary } from './useStation'
import { useStyles } from '../../styles'
import { StationSymbol } from '../symbols'
import { Text } from '../Text'

const SYMBOL_SIZE = 48

/** The station's symbol beside the `title` element and the station's distance and age. */
export function StationHeading({ station, title, trailing }) {
  const styles = useStyles(createStyles)
  const summary = useStationSummary(station.id)
  const isMuted = useIsStationMuted(station)
  const { symbolTable, symbolCode } = station
  return (
    <View style={styles.heading}>
      <StationSymbol symbolTable={symbolTable} symbolCode={symbolCode} size={SYMBOL_SIZE} isMuted={isMuted} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          {title}
          {station.source === 'rf' && <RfTag />}
        </View>
        <Text variant="secondary" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
      {trailing}
    </View>
  )
}

const createStyles = ({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space }
})

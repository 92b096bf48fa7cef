import { View } from 'react-native'

import { DataLossBanners } from './DataLossBanners'
import { GpsBanner } from './GpsBanner'
import { LiveFigures } from './LiveFigures'
import { LiveMap } from './LiveMap'
import { RecorderButtons } from './RecorderButtons'
import { RecoveryBanner } from './RecoveryBanner'
import { selectRecording } from '../../../store/tracks'
import { useStyles } from '../../../styles'
import { useSizeClass } from '../../../ui'
import { useVisibleSelector } from '../useVisibleSelector'

export function Recorder() {
  const styles = useStyles(createStyles)
  const { track, outline, interruptedAt } = useVisibleSelector(selectRecording)
  const { isShort } = useSizeClass()
  const isPaused = track.state === 'paused'
  return (
    <View style={isShort && styles.columns}>
      <View style={isShort && styles.column}>
        <LiveMap points={outline.points} isPaused={isPaused} />
      </View>
      <View style={[styles.panel, isShort && styles.column]}>
        <DataLossBanners isPaused={isPaused} />
        <LiveFigures track={track} />
        <RecorderButtons track={track} />
        {!isPaused && <GpsBanner />}
        {interruptedAt !== null && <RecoveryBanner isPaused={isPaused} interruptedAt={interruptedAt} />}
      </View>
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  panel: { gap: space * 2, paddingTop: sizes.margin, paddingHorizontal: sizes.margin }
})

import { View } from 'react-native'

import { DataLossBanners } from './DataLossBanners'
import { GpsBanner } from './GpsBanner'
import { LiveFigures } from './LiveFigures'
import { LiveMap } from './LiveMap'
import { RecorderButtons } from './RecorderButtons'
import { RecoveryBanner } from './RecoveryBanner'
import { selectRecording } from '../../../store/tracks'
import { useStyles } from '../../../styles'
import { useVisibleSelector } from '../useVisibleSelector'

export function Recorder() {
  const styles = useStyles(createStyles)
  const { track, outline, interruptedAt } = useVisibleSelector(selectRecording)
  const isPaused = track.state === 'paused'
  return (
    <>
      <LiveMap points={outline.points} isPaused={isPaused} />
      <View style={styles.panel}>
        <DataLossBanners isPaused={isPaused} />
        <LiveFigures track={track} />
        <RecorderButtons track={track} />
        {!isPaused && <GpsBanner />}
        {interruptedAt !== null && <RecoveryBanner isPaused={isPaused} interruptedAt={interruptedAt} />}
      </View>
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  panel: { gap: space * 2, paddingTop: sizes.margin, paddingHorizontal: sizes.margin }
})

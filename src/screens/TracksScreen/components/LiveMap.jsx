import { memo } from 'react'
import { View } from 'react-native'

import { StateChip } from './StateChip'
import { useStyles } from '../../../styles'
import { UserPositionLayer } from '../../../ui/map'
import { TrackMap, TrackMapPlaceholder } from '../../../ui/tracks'

export const LiveMap = memo(function LiveMap({ points, isPaused }) {
  const styles = useStyles(createStyles)
  return (
    <View>
      {points.length > 0 ? (
        <TrackMap points={points}>
          <UserPositionLayer />
        </TrackMap>
      ) : (
        <TrackMapPlaceholder icon="satellite-variant" />
      )}
      <View aria-live="polite" style={styles.chip}>
        <StateChip isPaused={isPaused} />
      </View>
    </View>
  )
})

const createStyles = ({ space }) => ({
  chip: { position: 'absolute', top: space * 1.5, left: space * 1.5, maxWidth: '75%' }
})

import { View } from 'react-native'
import { Path, Svg } from 'react-native-svg'

import { useStyles, useTheme } from '../../../styles'
import { THUMBNAIL_SIZE } from '../../../tools/trackThumbnail'
import { Icon } from '../../../ui'

const SIZE_PT = 52
// Both are in the units of the path.
const MARGIN = 22
const STROKE_WIDTH = 7
const VIEW_BOX = [-MARGIN, -MARGIN, THUMBNAIL_SIZE + 2 * MARGIN, THUMBNAIL_SIZE + 2 * MARGIN].join(' ')

/** `path` is a track's `thumbnailPath`, which is null if the track has no length. */
export function TrackThumbnail({ path }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.thumbnail}>
      {path ? (
        <Svg width={SIZE_PT} height={SIZE_PT} viewBox={VIEW_BOX}>
          <Path
            d={path}
            fill="none"
            stroke={colors.tertiary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="map-marker-outline" />
      )}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE_PT,
    height: SIZE_PT,
    borderRadius: space * 1.5,
    backgroundColor: colors.surfaceVariant
  }
})

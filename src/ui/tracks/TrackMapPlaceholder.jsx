import { View } from 'react-native'

import { useMapHeight } from './useMapHeight'
import { useStyles } from '../../styles'
import { Illustration } from '../Illustration'

const ILLUSTRATION_SIZE_PT = 144

/** Takes the space of a TrackMap while there is no point to draw. */
export function TrackMapPlaceholder({ icon }) {
  const styles = useStyles(createStyles)
  const height = useMapHeight()
  return (
    <View style={[styles.placeholder, { height }]}>
      <Illustration icon={icon} maxSize={ILLUSTRATION_SIZE_PT} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  placeholder: { justifyContent: 'center', backgroundColor: colors.surfaceVariant }
})

import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Chip } from '../Chip'

export function FloatingChip(chipProps) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <Chip {...chipProps} />
    </View>
  )
}

const createStyles = ({ space, floatingShadow }) => ({
  container: { maxWidth: '100%', borderRadius: space * 2, boxShadow: floatingShadow }
})

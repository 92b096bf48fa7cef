import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

/** A titled group. Rows have their own margins; set `isPadded` for any other content. */
export function Section({ title, isPadded = false, children }) {
  const styles = useStyles(createStyles)
  return (
    <View>
      <Text role="heading" variant="section" color="primary" style={styles.title}>
        {title}
      </Text>
      <View style={isPadded && styles.padded}>{children}</View>
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  title: { paddingHorizontal: sizes.margin, paddingTop: space * 2, paddingBottom: space },
  padded: { paddingHorizontal: sizes.margin, gap: space }
})

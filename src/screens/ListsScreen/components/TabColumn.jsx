import { View } from 'react-native'

import { useStyles } from '../../../styles'

/** Centres a tab's content on a wide display, under a tab bar that spans it. */
export function TabColumn({ children }) {
  const styles = useStyles(createStyles)
  return <View style={styles.column}>{children}</View>
}

const createStyles = ({ sizes }) => ({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth }
})

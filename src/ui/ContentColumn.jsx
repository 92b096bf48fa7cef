import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'

/** Fills its parent inside the side insets, as a centred column on a wide display unless `isFullWidth` is set. */
export function ContentColumn({ isFullWidth = false, hasBottomInset = false, children }) {
  const styles = useStyles(createStyles)
  const { left, right, bottom } = useSafeAreaInsets()
  const insetStyle = { paddingLeft: left, paddingRight: right, paddingBottom: hasBottomInset ? bottom : 0 }
  return (
    <View style={[styles.container, insetStyle]}>
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  )
}

const createStyles = ({ sizes }) => ({
  container: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: sizes.maxContentWidth }
})

import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { Header } from './Header'

/**
 * A header above content that stays inside the safe area. Other props go to the Header.
 * A tab screen has no back button, and its tab bar covers the bottom inset. Unless `isFullWidth` is set, the content is
 * a centred column on wide displays.
 */
export function Screen({ isTabScreen = false, isFullWidth = false, children, ...headerProps }) {
  const styles = useStyles(createStyles)
  const { left, right, bottom } = useSafeAreaInsets()
  const insetStyle = { paddingLeft: left, paddingRight: right, paddingBottom: isTabScreen ? 0 : bottom }
  return (
    <View style={styles.screen}>
      <Header hasBackButton={!isTabScreen} {...headerProps} />
      <View style={[styles.body, insetStyle]}>
        <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
      </View>
    </View>
  )
}

const createStyles = ({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: sizes.maxContentWidth }
})

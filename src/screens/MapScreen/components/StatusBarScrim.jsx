import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useTheme } from '../../../styles'

const HEIGHT_PER_INSET = 1.5

/** Keeps the status bar legible over symbols and clusters. */
export function StatusBarScrim() {
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={top * HEIGHT_PER_INSET}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.35" stopColor={colors.background} stopOpacity="0.75" />
            <Stop offset="1" stopColor={colors.background} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' }
})

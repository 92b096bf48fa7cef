import { Pressable, StyleSheet, View } from 'react-native'

import { useStyles } from '../styles'

/** A pressable area that is tinted while pressed. */
export function Touchable({ role = 'button', style, children, ...pressableProps }) {
  const styles = useStyles(createStyles)
  const { borderRadius } = StyleSheet.flatten(style) ?? {}
  return (
    <Pressable role={role} style={style} {...pressableProps}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.overlay, { borderRadius }]} />}
        </>
      )}
    </Pressable>
  )
}

const createStyles = ({ colors }) => ({
  overlay: { backgroundColor: colors.pressedOverlay, pointerEvents: 'none' }
})

import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { COLORS_BY_TONE } from './tones'
import { Touchable } from './Touchable'

/** An inline status message. With an `action`, `{ label, onPress }`, the whole banner is a button. */
export function Banner({ icon, message, tone = 'info', action, style, ...containerProps }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { background, foreground } = COLORS_BY_TONE[tone]
  const Container = action ? Touchable : View
  return (
    <Container
      accessible
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
      onPress={action?.onPress}
      {...containerProps}
    >
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.texts}>
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Text variant="button" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={20} color={foreground} />
          </View>
        )}
      </View>
    </Container>
  )
}

const createStyles = ({ space, sizes }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.5,
    borderRadius: sizes.cardRadius
  },
  texts: { flex: 1, gap: space / 2 },
  action: { flexDirection: 'row', alignItems: 'center' },
  actionLabel: { flexShrink: 1 }
})

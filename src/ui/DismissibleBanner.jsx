import { View } from 'react-native'

import { useStyles } from '../styles'
import { Banner } from './Banner'
import { IconButton } from './IconButton'
import { COLORS_BY_TONE } from './tones'

/** A Banner with a close button, which screen readers announce as `dismissLabel`. */
export function DismissibleBanner({ tone, dismissLabel, onDismiss, style, ...bannerProps }) {
  const styles = useStyles(createStyles)
  return (
    <View style={style}>
      <Banner tone={tone} style={styles.banner} {...bannerProps} />
      <IconButton
        icon="close"
        size={20}
        color={COLORS_BY_TONE[tone].foreground}
        label={dismissLabel}
        style={styles.closeButton}
        onPress={onDismiss}
      />
    </View>
  )
}

const createStyles = ({ sizes }) => ({
  banner: { paddingRight: sizes.touchTarget },
  closeButton: { position: 'absolute', top: 0, right: 0 }
})

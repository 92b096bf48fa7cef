import { View } from 'react-native'

import { useStyles } from '../../styles'

/** Holds a screen's main action below its scrolling content. */
export function ActionFooter({ children }) {
  const styles = useStyles(createStyles)
  return <View style={styles.footer}>{children}</View>
}

const createStyles = ({ colors, space, sizes }) => ({
  footer: {
    gap: space,
    paddingHorizontal: sizes.margin,
    paddingVertical: space * 1.5,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  }
})

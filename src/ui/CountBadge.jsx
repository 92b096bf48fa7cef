import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

const MAX_DISPLAYED_COUNT = 99

/** An unread count. The surrounding control must include the count in its accessibility label. */
export function CountBadge({ count, style }) {
  const styles = useStyles(createStyles)
  const text = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="onError" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  badge: { minWidth: 18, paddingHorizontal: space / 2, borderRadius: space * 2, backgroundColor: colors.error },
  text: { fontSize: 11, textAlign: 'center' }
})

import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/**
 * A row with an `icon` or a `leading` element, a `title` (string or element), a `description` and a `trailing` element.
 * A pressable row ends in a chevron unless `trailing` is given; pass null for nothing.
 */
export function ListRow({ icon, leading, title, description, trailing, onPress, ...touchableProps }) {
  const styles = useStyles(createStyles)
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? <Text variant="bodyStrong">{title}</Text> : title}
        {Boolean(description) && (
          <Text variant="secondary" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {onPress && trailing === undefined ? <Icon name="chevron-right" /> : trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  )
}

const createStyles = ({ space, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 2,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.margin,
    paddingVertical: space
  },
  texts: { flex: 1 }
})

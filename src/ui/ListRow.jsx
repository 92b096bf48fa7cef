import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/**
 * A row with an `icon` or a `leading` element, a `title` (string or element), a `description` and a `trailing` element.
 * A pressable row ends in a chevron unless `trailing` is given; pass null for nothing.
 */
export function ListRow({
  icon,
  leading,
  title,
  description,
  trailing,
  hasDivider = false,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles(createStyles)
  const rowStyle = [styles.row, hasDivider && styles.dividedRow]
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
  if (!onPress) return <View style={rowStyle}>{content}</View>
  return (
    <Touchable style={rowStyle} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 2,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.margin,
    paddingVertical: space
  },
  dividedRow: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  texts: { flex: 1 }
})

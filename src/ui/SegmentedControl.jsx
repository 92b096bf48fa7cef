import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Selects one of `options`, each `{ value, label }`. Segments wrap when their labels do not fit on one line. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isChecked = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            style={[styles.segment, isChecked && styles.checkedSegment]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="button" color={isChecked ? 'onPrimary' : 'onSurface'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2 + 1,
    borderWidth: 1,
    borderColor: colors.outlineVariant
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space,
    borderRadius: sizes.touchTarget / 2
  },
  checkedSegment: { backgroundColor: colors.primary }
})

import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text, Touchable } from '../../../ui'

// Extends the 40-point tab to a 48-point touch target.
const HIT_SLOP = { top: 4, bottom: 4 }

/** Selects what a card's charts show. Each of `options` is `{ value, label }`. */
export function ChartTabs({ options, value, onChange }) {
  const styles = useStyles(createStyles)
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={HIT_SLOP}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: space * 5,
    paddingHorizontal: space / 2,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  selectedTab: { paddingBottom: 0, borderBottomWidth: 3, borderBottomColor: colors.primary }
})

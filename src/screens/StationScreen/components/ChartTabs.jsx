import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'
import { Text, Touchable } from '../../../ui'

/** Selects what a card's charts show. Each of `options` is `{ value, label }`. */
export function ChartTabs({ options, value, onChange }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </ScrollView>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space * 0.625,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  selectedTab: { paddingBottom: 0, borderBottomWidth: 3, borderBottomColor: colors.primary }
})

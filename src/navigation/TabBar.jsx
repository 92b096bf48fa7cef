import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { CountBadge, Icon, Text, Touchable } from '../ui'

function TabButton({ options: { title, icon, unreadCount = 0 }, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const color = isSelected ? 'onSurface' : 'onSurfaceVariant'
  const label = unreadCount > 0 ? t('tabs.withUnread', { title, count: unreadCount }) : title
  return (
    <Touchable role="tab" aria-selected={isSelected} aria-label={label} style={styles.tab} onPress={onPress}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} color={color} />
        {unreadCount > 0 && <CountBadge count={unreadCount} style={styles.badge} />}
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  )
}

export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles)
  const { left, right, bottom } = useSafeAreaInsets()
  return (
    <View role="tablist" style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      {state.routes.map((route, routeIndex) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={routeIndex === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  tab: {
    flex: 1,
    alignItems: 'center',
    maxWidth: space * 17,
    paddingTop: space,
    paddingBottom: space * 0.75,
    borderRadius: space * 2
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space * 7,
    height: space * 4,
    borderRadius: space * 2,
    backgroundColor: colors.surfaceVariant
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -2, left: space * 4 },
  label: { fontSize: 12 }
})

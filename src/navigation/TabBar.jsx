import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabButton } from './TabButton'
import { useStyles } from '../styles'

// VoiceOver announces a tab only inside a `tabbar`, which is not a valid role on Android.
const BAR_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' })

export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles)
  const { left, right, bottom } = useSafeAreaInsets()
  const insetStyle = { paddingLeft: left, paddingRight: right, paddingBottom: bottom }
  return (
    <View accessibilityRole={BAR_ROLE} style={[styles.bar, insetStyle]}>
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

const createStyles = ({ colors }) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.surfaceVariant }
})

import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useTranslation } from 'react-i18next'

import { FollowedTab } from './components/FollowedTab'
import { NearbyTab } from './components/NearbyTab'
import { TabLabel } from './components/TabLabel'
import { useStyles } from '../../styles'
import { ContentColumn, Header, useIsMotionReduced } from '../../ui'

const Tab = createMaterialTopTabNavigator()

const renderColumn = ({ children }) => <ContentColumn>{children}</ContentColumn>
const renderLabel = ({ children, focused }) => <TabLabel title={children} isFocused={focused} />

export function ListsScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const screenOptions = {
    animationEnabled: !useIsMotionReduced(),
    tabBarStyle: styles.tabBar,
    tabBarIndicatorStyle: styles.indicator,
    tabBarLabel: renderLabel
  }
  const searchAction = {
    icon: 'magnify',
    label: t('search.open'),
    onPress: () => navigation.navigate('Search', { opensStationPage: true })
  }
  return (
    <>
      <Header title={t('lists.title')} actions={[searchAction]} />
      <Tab.Navigator screenLayout={renderColumn} screenOptions={screenOptions}>
        <Tab.Screen name="Nearby" component={NearbyTab} options={{ title: t('lists.nearby.title') }} />
        <Tab.Screen name="Followed" component={FollowedTab} options={{ title: t('lists.followed.title') }} />
      </Tab.Navigator>
    </>
  )
}

const createStyles = ({ colors }) => ({
  tabBar: { backgroundColor: colors.header, elevation: 0 },
  indicator: { height: 3, backgroundColor: colors.headerAccent }
})

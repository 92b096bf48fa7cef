import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { TabBar } from './TabBar'
import { ListsScreen } from '../screens/ListsScreen/ListsScreen'
import { MapScreen } from '../screens/MapScreen/MapScreen'
import { MessagesScreen } from '../screens/MessagesScreen/MessagesScreen'
import { ProfileScreen } from '../screens/ProfileScreen/ProfileScreen'
import { TracksScreen } from '../screens/TracksScreen/TracksScreen'
import { selectUnreadCount } from '../store/messages'
import { selectIsRecording } from '../store/tracks'

const Tab = createBottomTabNavigator()

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />

export function TabNavigator() {
  const { t } = useTranslation()
  const unreadCount = useSelector(selectUnreadCount)
  const isRecording = useSelector(selectIsRecording)
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} options={{ title: t('tabs.map'), icon: 'map' }} />
      <Tab.Screen
        name="Lists"
        component={ListsScreen}
        options={{ title: t('tabs.lists'), icon: 'format-list-bulleted' }}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ title: t('tabs.messages'), icon: 'message-text', unreadCount }}
      />
      <Tab.Screen
        name="Tracks"
        component={TracksScreen}
        options={{ title: t('tabs.tracks'), icon: 'map-marker-path', isRecording }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('tabs.profile'), icon: 'account-circle' }}
      />
    </Tab.Navigator>
  )
}

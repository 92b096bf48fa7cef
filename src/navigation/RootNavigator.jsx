import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { TabNavigator } from './TabNavigator'
import { AboutScreen } from '../screens/AboutScreen/AboutScreen'
import { BeaconSettingsScreen } from '../screens/BeaconSettingsScreen/BeaconSettingsScreen'
import { ConversationScreen } from '../screens/ConversationScreen/ConversationScreen'
import { IdentityScreen } from '../screens/IdentityScreen/IdentityScreen'
import { NewMessageScreen } from '../screens/NewMessageScreen/NewMessageScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen/OnboardingScreen'
import { PacketMonitorScreen } from '../screens/PacketMonitorScreen/PacketMonitorScreen'
import { PaywallScreen } from '../screens/PaywallScreen/PaywallScreen'
import { PrivacyZoneScreen } from '../screens/PrivacyZoneScreen/PrivacyZoneScreen'
import { RadioScreen } from '../screens/RadioScreen/RadioScreen'
import { SearchScreen } from '../screens/SearchScreen/SearchScreen'
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen'
import { StationScreen } from '../screens/StationScreen/StationScreen'
import { SymbolPickerScreen } from '../screens/SymbolPickerScreen/SymbolPickerScreen'
import { TrackScreen } from '../screens/TrackScreen/TrackScreen'
import { selectHasCompletedOnboarding } from '../store/settings'
import { useIsMotionReduced } from '../ui'

const Stack = createNativeStackNavigator()

export function RootNavigator() {
  const hasCompletedOnboarding = useSelector(selectHasCompletedOnboarding)
  const screenOptions = {
    headerShown: false,
    animation: useIsMotionReduced() ? 'fade' : 'default',
    // From iOS 26 a rightward drag anywhere would pop the screen, including one across a chart.
    fullScreenGestureEnabled: false
  }
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Station" component={StationScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="NewMessage" component={NewMessageScreen} />
          <Stack.Screen name="Identity" component={IdentityScreen} />
          <Stack.Screen name="SymbolPicker" component={SymbolPickerScreen} />
          <Stack.Screen name="BeaconSettings" component={BeaconSettingsScreen} />
          <Stack.Screen name="PrivacyZone" component={PrivacyZoneScreen} />
          <Stack.Screen name="Radio" component={RadioScreen} />
          <Stack.Screen name="PacketMonitor" component={PacketMonitorScreen} />
          <Stack.Screen name="Track" component={TrackScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  )
}

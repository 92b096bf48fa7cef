import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'

import { NavigationProvider } from './navigation/NavigationProvider'
import { RootNavigator } from './navigation/RootNavigator'
import { CrashBoundary } from './screens/CrashScreen/CrashBoundary'
import { selectAreEffectsStarted } from './store/runtime'
import { selectTheme } from './store/settings'
import { THEMES } from './styles'
import { NoticeSnackbar, ServicesContext, StorageFailureDialog } from './ui'
import { IncomingMessageBanner } from './ui/messages'

function ThemedApp() {
  const systemColorScheme = useColorScheme()
  const themeSetting = useSelector(selectTheme)
  const isStoreReady = useSelector(selectAreEffectsStarted)
  if (!isStoreReady) return null

  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting
  const theme = colorScheme === 'dark' ? THEMES.dark : THEMES.light
  return (
    <NavigationProvider theme={theme}>
      <PaperProvider theme={theme}>
        <CrashBoundary>
          <RootNavigator />
          <IncomingMessageBanner />
          <StorageFailureDialog />
          <NoticeSnackbar />
        </CrashBoundary>
      </PaperProvider>
    </NavigationProvider>
  )
}

export function App({ store, services }) {
  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemedApp />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </StoreProvider>
  )
}

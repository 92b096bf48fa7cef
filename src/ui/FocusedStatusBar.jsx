import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'react-native'

/** Sets the status bar's text colour while the surrounding screen is focused. */
export function FocusedStatusBar({ hasDarkBackground }) {
  const isFocused = useIsFocused()
  return isFocused && <StatusBar barStyle={hasDarkBackground ? 'light-content' : 'dark-content'} />
}

import NetInfo from '@react-native-community/netinfo'
import { Platform } from 'react-native'

import { skipRepeatedValues } from './skipRepeatedValues'

// Android validates each network itself, so a TNC's Wi-Fi without internet access counts as disconnected.
// iOS reports only the link; there the Firestore listeners detect that case.
function hasInternetAccess(state) {
  return Boolean(Platform.OS === 'android' ? state.isInternetReachable : state.isConnected)
}

export function createNetworkService() {
  // By default NetInfo polls a Google URL every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    subscribe(onChange) {
      const reportIsConnected = skipRepeatedValues(onChange)
      return NetInfo.addEventListener(state => reportIsConnected(hasInternetAccess(state)))
    }
  }
}

import { AutoPlayModules, HybridAutoPlay, ListTemplate, MapTemplate } from '@iternio/react-native-auto-play'
import { NativeModules, Platform } from 'react-native'

import { createTemplateHost } from './createTemplateHost'

export function createCarHost() {
  return {
    ...createTemplateHost({ AutoPlayModules, HybridAutoPlay, ListTemplate, MapTemplate }),

    /** 'ios' for CarPlay, 'android' for Android Auto. */
    getPlatform: () => Platform.OS,

    /** Opens a directions URL on the car's screen, where Linking would open it on the phone. Rejects on a refusal. */
    openUrl: url => NativeModules.WidepathCar.openUrl(url)
  }
}

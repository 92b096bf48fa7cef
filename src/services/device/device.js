import Clipboard from '@react-native-clipboard/clipboard'
import { createCodedError } from '@widepath/domain'
import { Linking, Platform } from 'react-native'
import DeviceInfo from 'react-native-device-info'
import { getLocales, usesMetricSystem } from 'react-native-localize'

async function openUrl(url) {
  try {
    await Linking.openURL(url)
  } catch {
    // The native message quotes the URL, which can contain a position that must stay out of crash reports.
    throw createCodedError('unavailable', `No installed app opens the URL scheme ${url.split(':')[0]}`)
  }
}

export function createDeviceService() {
  return {
    platform: Platform.OS,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    usesMetricSystem,
    getAppVersion: () => DeviceInfo.getVersion(),
    getModel: () => DeviceInfo.getModel(),
    getOsVersion: () => DeviceInfo.getSystemVersion(),
    copyText: text => Clipboard.setString(text),
    openUrl
  }
}

import Clipboard from '@react-native-clipboard/clipboard'
import { Linking } from 'react-native'

import { createFakeDevice } from '../../dev/fakes/device/device'
import { createDeviceService } from '../../src/services/device/device'

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }))
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'))
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'tr-TR' }, { languageTag: 'en-US' }],
  usesMetricSystem: () => true
}))

function setUpAdapter() {
  return {
    device: createDeviceService(),
    getClipboardText: () => Clipboard.setString.mock.lastCall[0],
    getOpenedUrl: () => Linking.openURL.mock.lastCall[0]
  }
}

function setUpFake() {
  const device = createFakeDevice({ platform: 'ios', languageTags: ['tr-TR', 'en-US'] })
  return { device, getClipboardText: () => device.clipboardText, getOpenedUrl: () => device.openedUrls.at(-1) }
}

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake]
])('device %s', (_name, setUp) => {
  it('names the platform', () => {
    expect(setUp().device.platform).toBe('ios')
  })

  it('lists the language tags in order of preference', () => {
    expect(setUp().device.getLanguageTags()).toEqual(['tr-TR', 'en-US'])
  })

  it('reports the measurement system', () => {
    expect(setUp().device.usesMetricSystem()).toBe(true)
  })

  it.each(['getAppVersion', 'getModel', 'getOsVersion'])('returns a string from %s', methodName => {
    expect(setUp().device[methodName]()).toEqual(expect.any(String))
  })

  it('copies text to the clipboard', () => {
    const { device, getClipboardText } = setUp()

    device.copyText('Q1ABC>APRS:>hi')

    expect(getClipboardText()).toBe('Q1ABC>APRS:>hi')
  })

  it('opens a URL', async () => {
    const { device, getOpenedUrl } = setUp()

    await device.openUrl('geo:48.5,11.25')

    expect(getOpenedUrl()).toBe('geo:48.5,11.25')
  })
})

it('keeps the position out of the error when no app opens a URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Could not open URL 'geo:48.5,11.25'"))

  await expect(createDeviceService().openUrl('geo:48.5,11.25')).rejects.toMatchObject({
    code: 'unavailable',
    message: 'No installed app opens the URL scheme geo'
  })
})

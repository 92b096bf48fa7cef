export function createFakeDevice({ platform = 'android', languageTags = ['en-GB'], isMetric = true } = {}) {
  const device = {
    platform,
    clipboardText: null,
    openedUrls: [],
    getLanguageTags: () => languageTags,
    usesMetricSystem: () => isMetric,
    getAppVersion: () => '1.0.0',
    getModel: () => 'Simulated phone',
    getOsVersion: () => '1',
    copyText(text) {
      device.clipboardText = text
    },
    async openUrl(url) {
      device.openedUrls.push(url)
    }
  }
  return device
}

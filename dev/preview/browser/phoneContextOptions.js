/** Playwright's options for a browser context that emulates a phone. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  reducedMotion: 'reduce',
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles'
}

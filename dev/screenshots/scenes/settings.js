const SETTINGS_ROUTE = { name: 'Settings' }
const FRESH_INSTALL = { settings: { hasCompletedOnboarding: false }, permissions: {}, stations: 'none' }

export const scenes = [
  { name: 'onboardingLanguage', ...FRESH_INSTALL },
  { name: 'onboardingTheme', ...FRESH_INSTALL, route: { name: 'Onboarding', params: { pageIndex: 1 } } },
  { name: 'onboardingLocation', ...FRESH_INSTALL, route: { name: 'Onboarding', params: { pageIndex: 2 } } },
  { name: 'overview', route: SETTINGS_ROUTE },
  { name: 'notificationsBlocked', route: SETTINGS_ROUTE, permissions: { notifications: 'blocked' } },
  { name: 'languages', route: SETTINGS_ROUTE, act: ({ tap }) => tap('settings.language') },
  { name: 'about', route: { name: 'About' } },
  {
    name: 'storageUnreadable',
    route: SETTINGS_ROUTE,
    configure(services) {
      services.storage.isReadFailing = true
    }
  }
]

import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/support/renderApp'
import { selectPermissionStatus } from '../../store/permissions'
import { selectTheme } from '../../store/settings'

async function renderOnboarding({ pageIndex = 0 } = {}) {
  const app = await renderApp({ settings: { hasCompletedOnboarding: false } })
  for (let index = 0; index < pageIndex; index += 1) {
    await app.user.press(screen.getByRole('button', { name: 'Continue' }))
  }
  return app
}

describe('OnboardingScreen', () => {
  it('opens the map when skipped', async () => {
    const { user } = await renderOnboarding()

    await user.press(screen.getByRole('button', { name: 'Skip' }))

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected()
  })

  it("preselects the phone's language", async () => {
    await renderOnboarding()

    expect(screen.getByText('Same as phone (English)')).toBeOnTheScreen()
  })

  it('stores the chosen theme', async () => {
    const { user, store } = await renderOnboarding({ pageIndex: 1 })

    await user.press(screen.getByRole('radio', { name: 'Dark' }))

    expect(selectTheme(store.getState())).toBe('dark')
  })

  it('requests the location permission on "Allow location"', async () => {
    const { user, store } = await renderOnboarding({ pageIndex: 2 })

    await user.press(screen.getByRole('button', { name: 'Allow location' }))

    expect(selectPermissionStatus(store.getState(), 'location')).toBe('granted')
  })

  it('opens the map when the location permission is denied', async () => {
    const { user, services } = await renderOnboarding({ pageIndex: 2 })
    services.permissions.promptResult = 'blocked'

    await user.press(screen.getByRole('button', { name: 'Allow location' }))

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected()
  })

  it('requests no permission on "Not now"', async () => {
    const { user, store } = await renderOnboarding({ pageIndex: 2 })

    await user.press(screen.getByRole('button', { name: 'Not now' }))

    expect(selectPermissionStatus(store.getState(), 'location')).toBe('requestable')
  })
})

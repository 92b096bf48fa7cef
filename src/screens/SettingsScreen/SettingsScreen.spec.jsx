import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/support/renderApp'
import { selectLanguage, selectNearbyRadiusKm } from '../../store/settings'

const renderSettings = options => renderApp({ route: { name: 'Settings' }, ...options })

describe('SettingsScreen', () => {
  it('stores the chosen language', async () => {
    const { user, store } = await renderSettings()

    await user.press(screen.getByRole('button', { name: 'Language' }))
    await user.press(screen.getByRole('radio', { name: 'Deutsch' }))

    expect(selectLanguage(store.getState())).toBe('de')
  })

  it('stores the chosen radius', async () => {
    const { user, store } = await renderSettings()

    await user.press(screen.getByRole('button', { name: 'Nearby radius' }))
    await user.press(screen.getByRole('radio', { name: '100 km' }))

    expect(selectNearbyRadiusKm(store.getState())).toBe(100)
  })

  it('shows the radius in miles after a change to imperial units', async () => {
    const { user } = await renderSettings()

    await user.press(screen.getByRole('button', { name: 'Units' }))
    await user.press(screen.getByRole('radio', { name: /^Imperial/ }))

    expect(screen.getByRole('button', { name: 'Nearby radius' })).toHaveTextContent(/31 mi/)
  })

  it('turns message alerts off', async () => {
    const { user } = await renderSettings()

    await user.press(screen.getByRole('switch', { name: 'Message alerts' }))

    expect(screen.getByRole('switch', { name: 'Message alerts' })).not.toBeChecked()
  })

  it('opens the system settings when notifications are blocked', async () => {
    const { user, services } = await renderSettings({ permissions: { notifications: 'blocked' } })

    await user.press(screen.getByRole('button', { name: 'Open phone settings' }))

    expect(services.permissions.settingsOpenCount).toBe(1)
  })

  it('shows the app version under About', async () => {
    const { user } = await renderSettings()

    await user.press(screen.getByRole('button', { name: 'About Widepath' }))

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen()
  })

  it('opens the privacy policy from About', async () => {
    const { user, services } = await renderApp({ route: { name: 'About' } })

    await user.press(screen.getByRole('link', { name: 'Privacy policy' }))

    expect(services.device.openedUrls).toEqual(['https://widepath.example/privacy'])
  })
})

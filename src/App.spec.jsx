import { screen } from '@testing-library/react-native'

import { renderApp } from '../test/support/renderApp'

describe('App', () => {
  it('opens on the Map tab', async () => {
    await renderApp()

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected()
  })

  it('selects a tab on a press', async () => {
    const { user } = await renderApp()

    await user.press(screen.getByRole('tab', { name: 'Tracks' }))

    expect(screen.getByRole('tab', { name: 'Tracks' })).toBeSelected()
  })

  it('opens a route that was requested before the first render', async () => {
    await renderApp({ route: { name: 'Tabs', params: { screen: 'Profile' } } })

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected()
  })
})

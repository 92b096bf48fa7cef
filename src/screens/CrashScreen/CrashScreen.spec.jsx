import { screen } from '@testing-library/react-native'

import { advanceTime, renderApp } from '../../../test/support/renderApp'

jest.mock('../AboutScreen/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('cannot render Q1ABC-7')
  }
}))

function renderFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  return renderApp({ route: { name: 'About' } })
}

describe('a rendering error', () => {
  it('shows the recovery screen', async () => {
    await renderFailingScreen()

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
  })

  it('is reported, scrubbed, with its component stack', async () => {
    const { services } = await renderFailingScreen()

    await advanceTime(0)

    expect(services.crashReporter.getReports()).toMatchObject([
      { origin: 'render', message: 'cannot render […]', componentStack: expect.stringContaining('AboutScreen') }
    ])
  })

  it('recovers to the map instead of the failing screen', async () => {
    const { user } = await renderFailingScreen()

    await user.press(screen.getByRole('button', { name: 'Back to the map' }))
    await advanceTime(0)

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected()
  })
})

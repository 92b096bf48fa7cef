import { screen } from '@testing-library/react-native'

import { renderApp } from '../../test/support/renderApp'

describe('language selection', () => {
  it('defaults to the language of the device', async () => {
    await renderApp({ device: { languageTags: ['tr-TR'] } })

    expect(screen.getByRole('tab', { name: 'Harita' })).toBeOnTheScreen()
  })

  it('defaults to English when the language of the device is unsupported', async () => {
    await renderApp({ device: { languageTags: ['pl-PL'] } })

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen()
  })

  it('prefers the selected language to that of the device', async () => {
    await renderApp({ device: { languageTags: ['tr-TR'] }, settings: { language: 'ja' } })

    expect(screen.getByRole('tab', { name: '地図' })).toBeOnTheScreen()
  })

  describe('after Russian is selected in Settings', () => {
    async function selectRussian() {
      const { user } = await renderApp({ route: { name: 'Settings' } })
      await user.press(screen.getByRole('button', { name: 'Language' }))
      await user.press(screen.getByRole('radio', { name: 'Русский' }))
      return { user }
    }

    it('translates the open screen', async () => {
      await selectRussian()

      expect(screen.getByRole('heading', { name: 'Настройки' })).toBeOnTheScreen()
    })

    it('formats measurements in Russian', async () => {
      await selectRussian()

      expect(screen.getByText('50 км')).toBeOnTheScreen()
    })

    it('translates the screens that were already mounted', async () => {
      const { user } = await selectRussian()

      await user.press(screen.getByRole('button', { name: 'Назад' }))

      expect(screen.getByRole('tab', { name: 'Карта' })).toBeOnTheScreen()
    })
  })
})

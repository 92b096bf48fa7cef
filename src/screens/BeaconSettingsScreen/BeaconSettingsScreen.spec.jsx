import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/support/renderApp'
import { selectProfile } from '../../store/profile'

const renderSettings = units => renderApp({ route: { name: 'BeaconSettings' }, settings: { units } })
const pressSave = user => user.press(screen.getByRole('button', { name: 'Save' }))

describe('BeaconSettingsScreen', () => {
  it.each(['metric', 'imperial'])('stores the exact values of a preset in %s units', async units => {
    const { user, store } = await renderSettings(units)

    await user.press(screen.getByRole('radio', { name: 'Bike' }))
    await pressSave(user)

    expect(selectProfile(store.getState())).toMatchObject({ smartFastKmh: 25, smartSlowKmh: 4, smartFastRateSec: 120 })
  })

  it('converts a speed typed in mph with a decimal comma', async () => {
    const { user, store } = await renderSettings('imperial')

    await user.paste(screen.getByLabelText('Fast speed'), '62,5')
    await pressSave(user)

    expect(selectProfile(store.getState()).smartFastKmh).toBeCloseTo(100.58, 2)
  })

  it.each([
    ['Fast rate', '14', 'Use a number from 15 to 3600.'],
    ['Slow rate', '1,800', 'Enter a number, without a thousands separator.'],
    ['Slow speed', '80', 'Must be below the fast speed.'],
    ['Fast rate', '2000', 'Can’t be shorter than the fast rate.']
  ])('refuses the %s %s', async (label, text, expectedError) => {
    const { user } = await renderSettings('metric')

    await user.paste(screen.getByLabelText(label), text)
    await pressSave(user)

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
  })

  it.each([
    ['Beacon interval', 'Every 5 min', { intervalSec: 300 }],
    ['Position precision', 'Blurred to about 1.9 km', { ambiguityDigitCount: 2 }]
  ])('stores the %s', async (rowName, optionName, expectedFields) => {
    const { user, store } = await renderSettings('metric')

    await user.press(screen.getByRole('button', { name: rowName }))
    await user.press(screen.getByRole('radio', { name: optionName }))
    await pressSave(user)

    expect(selectProfile(store.getState())).toMatchObject(expectedFields)
  })
})

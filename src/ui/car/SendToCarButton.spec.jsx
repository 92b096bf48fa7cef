import { act, render, screen, userEvent } from '@testing-library/react-native'
import { ThemeProvider } from 'react-native-paper'
import { Provider as StoreProvider } from 'react-redux'

import { SendToCarButton } from './SendToCarButton'
import { buildVehicle, startTestCar, waitForCar } from '../../../test/support/car'
import { THEMES } from '../../styles'

async function renderButton(station) {
  const testCar = await startTestCar({ stations: [station], followedIds: [station.id] })
  render(
    <StoreProvider store={testCar.store}>
      <ThemeProvider theme={THEMES.light}>
        <SendToCarButton stationId={station.id} />
      </ThemeProvider>
    </StoreProvider>
  )
  return testCar
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }))
  await act(waitForCar)
}

it('starts guidance in the car', async () => {
  const { car } = await renderButton(buildVehicle('Q2DEF-9', 5000))

  await pressButton('Send to car')

  expect(car.getCard()).toContain('Direct line to Q2DEF-9')
})

it('stops the guidance that it started', async () => {
  const { car } = await renderButton(buildVehicle('Q2DEF-9', 5000))
  await pressButton('Send to car')

  await pressButton('Stop guidance in car')

  expect(car.getCard()).toBeNull()
})

it('is hidden without a connected car', async () => {
  const { car } = await renderButton(buildVehicle('Q2DEF-9', 5000))

  await act(car.disconnect)

  expect(screen.queryByRole('button')).toBeNull()
})

it('is hidden for a station without a position', async () => {
  await renderButton(buildVehicle('Q2DEF-9', 5000, { lat: null, lon: null }))

  expect(screen.queryByRole('button')).toBeNull()
})

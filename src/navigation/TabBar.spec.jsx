import { act, screen } from '@testing-library/react-native'

import { renderApp } from '../../test/support/renderApp'
import { startRecording } from '../store/tracks'

it('labels the Tracks tab while a track is being recorded', async () => {
  const { store } = await renderApp({ permissions: { location: 'granted' } })

  await act(async () => store.dispatch(startRecording()))

  expect(screen.getByRole('tab', { name: 'Tracks, recording' })).toBeOnTheScreen()
})

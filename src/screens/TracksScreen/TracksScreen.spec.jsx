import { act, screen } from '@testing-library/react-native'
import { SECOND_MS } from '@widepath/domain'

import { createFakeStorage } from '../../../dev/fakes/device/storage'
import { buildSampleTracks, buildUnfinishedTrack } from '../../../dev/fakes/tracks/sampleTracks'
import { storeTrack } from '../../../dev/fakes/tracks/storeTrack'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { buildPosition } from '../../../test/support/tracks/trackFixtures'
import { LOCATION_GRANTED } from '../../../test/support/tracks/trackStore'

const getButton = name => screen.getByRole('button', { name })

async function renderTracks({ storedTracks = [], ...options } = {}) {
  const storage = createFakeStorage()
  for (const track of storedTracks) await storeTrack(storage, track)
  return renderApp({ tab: 'Tracks', services: { storage }, ...LOCATION_GRANTED, ...options })
}

async function renderRecording(options) {
  const app = await renderTracks(options)
  await app.user.press(getButton('Start recording'))
  return app
}

async function emitFix({ location }, northM, fields) {
  await advanceTime(10 * SECOND_MS)
  await act(async () => location.emitFix({ ...buildPosition(northM), ...fields }))
}

describe('TracksScreen', () => {
  it('opens the phone settings while location is blocked', async () => {
    const { user, services } = await renderTracks({ permissions: { location: 'blocked' } })

    await user.press(getButton('Open phone settings'))

    expect(services.permissions.settingsOpenCount).toBe(1)
  })

  it('shows the live distance and duration', async () => {
    const { services } = await renderRecording()

    await emitFix(services, 0)
    await emitFix(services, 120)

    expect(screen.getByLabelText('Distance 120 m')).toBeOnTheScreen()
    expect(screen.getByLabelText('Duration 0:00:20')).toBeOnTheScreen()
  })

  it('updates the live line only once the app is in the foreground', async () => {
    const { services } = await renderRecording()
    const countLines = () => screen.getByTestId('track').props.shape.features.length
    await emitFix(services, 0)
    await act(async () => services.appState.setValue(false))

    await emitFix(services, 120)
    const backgroundLineCount = countLines()
    await act(async () => services.appState.setValue(true))

    expect([backgroundLineCount, countLines()]).toEqual([0, 1])
  })

  it.each([
    [5, 'Recording'],
    [80, 'Weak GPS signal'],
    [3000, 'Location is approximate']
  ])('labels a recording with an accuracy of %i m as "%s"', async (accuracyM, expectedLabel) => {
    const { services } = await renderRecording()

    await emitFix(services, 0, { accuracyM })

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen()
  })

  it('stops the duration while paused', async () => {
    const { user } = await renderRecording()
    await advanceTime(3 * SECOND_MS)

    await user.press(getButton('Pause'))
    await advanceTime(20 * SECOND_MS)

    expect(screen.getByLabelText('Duration 0:00:03')).toBeOnTheScreen()
  })

  it('opens a stopped track under the entered name', async () => {
    const { user } = await renderRecording()
    await user.press(getButton('Stop'))

    await user.paste(screen.getByLabelText('Track name'), '  Ridge loop ')
    await user.press(getButton('Save'))

    expect(await screen.findByRole('heading', { name: 'Ridge loop' })).toBeOnTheScreen()
  })

  it('warns when the background service is refused', async () => {
    await renderRecording({ arrange: ({ services }) => (services.background.isStartRefused = true) })

    expect(await screen.findByText(/won’t let Widepath run in the background/)).toBeOnTheScreen()
  })

  it('reports a recovered recording', async () => {
    await renderTracks({ storedTracks: [buildUnfinishedTrack()] })

    expect(screen.getByText(/Your track is safe, and recording has resumed/)).toBeOnTheScreen()
  })

  it('opens a saved track', async () => {
    const { user } = await renderTracks({ storedTracks: buildSampleTracks() })

    await user.press(getButton(/Coast drive/))

    expect(await screen.findByRole('heading', { name: 'Coast drive' })).toBeOnTheScreen()
  })

  it('starts a fourth recording after a purchase', async () => {
    const { user } = await renderRecording({ storedTracks: buildSampleTracks() })

    await user.press(await screen.findByRole('button', { name: /^Subscribe for/ }))

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  })
})

import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/support/renderApp'
import { getSavedTracks, LOCATION_GRANTED, recordTrack } from '../../../test/support/tracks/trackStore'
import { requestRoute } from '../../store/runtime'

const getButton = name => screen.getByRole('button', { name })

function renderTrack({ fixCount = 21, isReadFailing = false } = {}) {
  async function arrange(app) {
    await jest.advanceTimersByTimeAsync(0)
    const trackId = await recordTrack(app, { name: 'Ridge loop', fixCount })
    app.services.storage.isReadFailing = isReadFailing
    app.store.dispatch(requestRoute({ name: 'Track', params: { trackId } }))
  }
  return renderApp({ ...LOCATION_GRANTED, arrange })
}

async function submitName(user, name) {
  await user.press(getButton('Rename track'))
  await user.paste(screen.getByLabelText('Track name'), name)
  await user.press(getButton('Save'))
}

describe('TrackScreen', () => {
  it('shows the figures of the track', async () => {
    await renderTrack()

    expect(screen.getByLabelText('Distance 200 m')).toBeOnTheScreen()
    expect(screen.getByLabelText('Average speed 34 km/h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Ascent 20 m')).toBeOnTheScreen()
  })

  it('draws the line on the map', async () => {
    await renderTrack()

    expect(screen.getByTestId('track').props.shape.features[0].geometry.coordinates).toHaveLength(21)
  })

  it('shows the elevation profile', async () => {
    await renderTrack()

    expect(screen.getByRole('img', { name: 'Elevation chart, from 100 m to 120 m' })).toBeOnTheScreen()
  })

  it('renames the track', async () => {
    const { user } = await renderTrack()

    await submitName(user, 'Coast drive')

    expect(await screen.findByRole('heading', { name: 'Coast drive' })).toBeOnTheScreen()
  })

  it.each([
    ['Give the track a name.', '   '],
    ['Use at most 80 characters.', 'x'.repeat(81)]
  ])('refuses a name with "%s"', async (expectedError, name) => {
    const { user } = await renderTrack()

    await submitName(user, name)

    expect(await screen.findByText(expectedError)).toBeOnTheScreen()
  })

  it('deletes the track after a confirmation', async () => {
    const app = await renderTrack()

    await app.user.press(getButton('Delete track'))
    await app.user.press(getButton('Delete'))

    expect(getSavedTracks(app)).toEqual([])
  })

  it('shares the track as GPX', async () => {
    const { user, services } = await renderTrack()

    await user.press(getButton('Export GPX'))

    expect(services.files.sharedFiles).toMatchObject([{ mimeType: 'application/gpx+xml' }])
  })

  it('names the cause of a failed export', async () => {
    const { user, services } = await renderTrack()
    services.files.isWriteFailing = true

    await user.press(getButton('Export GPX'))

    expect(await screen.findByText(/The GPX file couldn’t be written/)).toBeOnTheScreen()
  })

  it('says why an empty track cannot be exported', async () => {
    await renderTrack({ fixCount: 0 })

    expect(getButton('Export GPX')).toBeDisabled()
    expect(screen.getByText('A track without points can’t be exported.')).toBeOnTheScreen()
  })

  it('loads an unreadable track again on request', async () => {
    const { user, services } = await renderTrack({ isReadFailing: true })
    await user.press(getButton('Keep it'))
    services.storage.isReadFailing = false

    await user.press(await screen.findByRole('button', { name: 'Try again' }))

    expect(await screen.findByLabelText('Map of the track')).toBeOnTheScreen()
  })
})

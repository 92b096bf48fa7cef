import { act, fireEvent, screen } from '@testing-library/react-native'

import { setConnected } from '../../../test/support/map/mapFixtures'
import { advanceTime, renderApp } from '../../../test/support/renderApp'

const getMapView = () => screen.getByTestId('MapView', { includeHiddenElements: true })

describe('an unavailable Mapbox style', () => {
  function reportLoadingError() {
    fireEvent(getMapView(), 'mapLoadingError')
    return advanceTime(2000)
  }

  it('is replaced by a local style with symbols and without text layers', async () => {
    await renderApp()

    await reportLoadingError()

    expect(JSON.parse(getMapView().props.styleJSON).sources).toEqual({})
    expect(screen.getByTestId('stations-images')).toBeOnTheScreen()
    expect(screen.queryAllByTestId(/labeledImages|overlays|counts/)).toEqual([])
  })

  it('is replaced after 8 s without a response', async () => {
    await renderApp()

    await advanceTime(8000)

    expect(getMapView().props.styleURL).toBeUndefined()
  })

  it('is not assumed from a tile error after the style has loaded', async () => {
    await renderApp()
    fireEvent(getMapView(), 'didFinishLoadingStyle')

    await reportLoadingError()

    expect(getMapView().props.styleURL).toBe('mapbox://styles/mapbox/light-v11')
  })

  it('is not assumed from an error that precedes a cached style', async () => {
    await renderApp()
    fireEvent(getMapView(), 'mapLoadingError')

    fireEvent(getMapView(), 'didFinishLoadingStyle')
    await advanceTime(8000)

    expect(getMapView().props.styleURL).toBe('mapbox://styles/mapbox/light-v11')
  })

  it('is requested again when the connection returns', async () => {
    const { services } = await renderApp({ arrange: app => setConnected(app.services, false) })
    await reportLoadingError()

    await act(async () => setConnected(services, true))
    await advanceTime(1000)

    expect(getMapView().props.styleURL).toBe('mapbox://styles/mapbox/light-v11')
  })
})

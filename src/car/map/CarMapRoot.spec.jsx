import { act, render, screen } from '@testing-library/react-native'

import { buildVehicle, getPositionNorthOfCar, startTestCar, waitForCar } from '../../../test/support/car'
import { createTestMap } from '../../../test/support/createTestMap'
import { startGuidance } from '../../store/car'
import { updateProfile } from '../../store/profile'

const getProps = testId => screen.getByTestId(testId).props

function applyChange(change) {
  return act(async () => {
    await change()
    await waitForCar()
  })
}

async function renderCarMap({ mapService = createTestMap(), ...options } = {}) {
  const testCar = await startTestCar({ stations: [buildVehicle('Q2DEF-9', 5000)], ...options })
  testCar.services.map = mapService
  const { map } = testCar.headUnit.getState()
  render(<map.component colorScheme="light" window={{ width: 800, height: 480 }} />)
  await act(waitForCar)
  return { ...testCar, map }
}

describe('layers', () => {
  it('draw the nearby stations and the position of the car', async () => {
    await renderCarMap()

    expect(getProps('stations').shape.features.map(feature => feature.properties.id)).toContain('Q2DEF-9')
    expect(getProps('userPosition').shape.features[0].geometry.coordinates).toEqual([11.25, 48.5])
  })

  it('draw the direct line during guidance', async () => {
    const { store } = await renderCarMap()

    await applyChange(() => store.dispatch(startGuidance('Q2DEF-9')))

    expect(getProps('directLine').shape.features[0].geometry.coordinates).toEqual([
      [11.25, 48.5],
      [11.25, expect.closeTo(48.545, 3)]
    ])
  })

  it.each([
    [true, 'visible'],
    [false, 'none']
  ])('follow the traffic switch when it becomes %s', async (carTraffic, expectedVisibility) => {
    const { store } = await renderCarMap({ profile: { carTraffic: !carTraffic } })

    act(() => store.dispatch(updateProfile({ carTraffic })))

    expect(getProps('traffic-line').style.visibility).toBe(expectedVisibility)
  })

  it('use the dark style when the car reports night', async () => {
    const { headUnit } = await renderCarMap()

    await applyChange(() => headUnit.setColorScheme('dark'))

    expect(getProps('MapView').styleURL).toBe('mapbox://styles/mapbox/dark-v11')
  })
})

it('reports a map that cannot start without asking for a restart on the phone', async () => {
  await renderCarMap({ mapService: { initialize: () => Promise.reject(new Error('Mapbox did not start')) } })

  expect(screen.getByText('The map can’t be shown')).toBeOnTheScreen()
  expect(screen.queryByText(/Restart/)).toBeNull()
})

describe('camera', () => {
  it('follows the car', async () => {
    const { driveTo } = await renderCarMap()

    await applyChange(() => driveTo({ lat: 48.6, lon: 11.3 }))

    expect(getProps('Camera')).toMatchObject({ centerCoordinate: [11.3, 48.6], zoomLevel: 10 })
  })

  it('shows the whole route during guidance', async () => {
    const { store } = await renderCarMap()

    await applyChange(() => store.dispatch(startGuidance('Q2DEF-9')))

    expect(getProps('Camera').centerCoordinate).toEqual([11.25, expect.closeTo(48.5225, 3)])
    expect(getProps('Camera').zoomLevel).toBe(11.5)
  })

  it('stays zoomed in after an arrival', async () => {
    const { store, driveTo } = await renderCarMap({ stations: [buildVehicle('Q2DEF-9', 5000, { speedKmh: 0 })] })
    await applyChange(() => store.dispatch(startGuidance('Q2DEF-9')))

    await applyChange(() => driveTo(getPositionNorthOfCar(4920)))

    expect(getProps('Camera').zoomLevel).toBe(15)
  })

  it('stays where the driver has panned it', async () => {
    const { map, driveTo } = await renderCarMap()
    await applyChange(() => map.onDidPan({ x: -100, y: 0 }))

    await applyChange(() => driveTo({ lat: 48.6, lon: 11.3 }))

    expect(getProps('Camera').centerCoordinate).toEqual([expect.closeTo(11.319, 3), expect.closeTo(48.5, 3)])
  })

  it('returns to the car on the recenter button', async () => {
    const { car, map } = await renderCarMap()
    await applyChange(() => map.onDidPan({ x: -100, y: 0 }))

    await applyChange(() => car.press('recenter'))

    expect(getProps('Camera').centerCoordinate).toEqual([11.25, 48.5])
  })

  it('zooms with the buttons of the pan mode', async () => {
    const { car, headUnit } = await renderCarMap()
    await applyChange(() => headUnit.setPanMode(true))

    await applyChange(() => car.press('zoomOut'))

    expect(getProps('Camera').zoomLevel).toBe(9)
  })

  it.each([
    [4, 12],
    [1e9, 18],
    [-1, 10]
  ])('converts a pinch of scale %d to zoom %d', async (scale, expectedZoom) => {
    const { map } = await renderCarMap()

    await applyChange(() => map.onDidUpdateZoomGestureWithCenter({ x: 0, y: 0 }, scale))

    expect(getProps('Camera').zoomLevel).toBe(expectedZoom)
  })
})

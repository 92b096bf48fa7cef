import { fireEvent, screen } from '@testing-library/react-native'

import { START_POSITION, START_ZONE } from '../../../test/support/beacon/beaconStore'
import { renderApp } from '../../../test/support/renderApp'
import { selectPrivacyZone } from '../../store/profile'
import { getDistanceM } from '../../tools/geodesy'

const renderZone = options =>
  renderApp({
    route: { name: 'PrivacyZone' },
    permissions: { location: 'granted' },
    position: START_POSITION,
    ...options
  })

describe('PrivacyZoneScreen', () => {
  it("saves the chosen radius around the user's position", async () => {
    const { user, store } = await renderZone()

    await user.press(screen.getByRole('radio', { name: '2.0 km' }))
    await user.press(screen.getByRole('button', { name: 'Save zone' }))

    expect(selectPrivacyZone(store.getState())).toEqual({ lat: 48.5, lon: 11.25, radiusM: 2000 })
  })

  it('moves the zone to a tapped position', async () => {
    const { user, store } = await renderZone()

    fireEvent.press(screen.getByTestId('MapView'), { geometry: { coordinates: [181, -17] } })
    await user.press(screen.getByRole('button', { name: 'Save zone' }))

    expect(selectPrivacyZone(store.getState())).toEqual({ lat: -17, lon: -179, radiusM: 500 })
  })

  it('draws the outline at the radius of the zone', async () => {
    await renderZone()

    const [ring] = screen.getByTestId('privacyZone').props.shape.features[0].geometry.coordinates
    const distancesM = ring.map(([lon, lat]) => Math.round(getDistanceM(START_POSITION, { lat, lon })))

    expect(new Set(distancesM)).toEqual(new Set([500]))
  })

  it('cannot save before the zone has a centre', async () => {
    await renderZone({ permissions: { location: 'blocked' } })

    expect(screen.getByRole('button', { name: 'Save zone' })).toBeDisabled()
  })

  it('removes the zone after a confirmation', async () => {
    const { user, store } = await renderZone({ profile: { privacyZone: START_ZONE } })

    await user.press(screen.getByRole('button', { name: 'Remove zone' }))
    await user.press(screen.getByRole('button', { name: 'Remove' }))

    expect(selectPrivacyZone(store.getState())).toBeNull()
  })
})

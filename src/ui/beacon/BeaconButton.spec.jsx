import { screen } from '@testing-library/react-native'

import { BEACON_PERMISSIONS, START_POSITION } from '../../../test/support/beacon/beaconStore'
import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectBeaconMode } from '../../store/profile'

function renderMap(profile, position = START_POSITION) {
  return renderApp({
    tab: 'Map',
    permissions: BEACON_PERMISSIONS,
    position,
    profile: { ...OPERATOR_PROFILE, ...profile }
  })
}

const queryBeaconButton = () => screen.queryByRole('button', { name: 'Beacon now' })

describe('BeaconButton', () => {
  it('is absent for a listener', async () => {
    await renderMap({ callsign: null })

    expect(queryBeaconButton()).not.toBeOnTheScreen()
  })

  it('shows why it is disabled', async () => {
    await renderMap({ passcode: 1 })

    expect(screen.getByRole('button', { name: 'Beacon now', disabled: true })).toHaveTextContent(/Invalid passcode/)
  })

  it('shows that the beacon was sent', async () => {
    const { user } = await renderMap({ beaconMode: 'manual' })

    await user.press(queryBeaconButton())
    await advanceTime(1000)

    expect(queryBeaconButton()).toHaveTextContent(/Sent just now/)
  })

  it('gives the reason after 30 s without a fix', async () => {
    const { user } = await renderMap({ beaconMode: 'manual' }, null)

    await user.press(queryBeaconButton())
    await advanceTime(30_000)

    expect(screen.getByText(/^No GPS fix within 30 seconds/)).toBeOnTheScreen()
  })

  it('replaces its sheet with the screen that resolves a block', async () => {
    const { user } = await renderMap({ transmitVia: 'rf' })
    await user.press(screen.getByRole('button', { name: 'Beacon status' }))
    await advanceTime(1000)

    await user.press(screen.getByRole('button', { name: 'Connect a TNC' }))
    await advanceTime(1000)

    expect(screen.getByRole('heading', { name: 'Radio' })).toBeOnTheScreen()
    expect(screen.queryByText('Nothing sent yet')).not.toBeOnTheScreen()
  })

  it('stops automatic beacons from its sheet', async () => {
    const { user, store } = await renderMap({ beaconMode: 'smart' })

    await user.press(screen.getByRole('button', { name: 'Beacon status' }))
    await user.press(screen.getByRole('button', { name: 'Stop beaconing' }))

    expect(selectBeaconMode(store.getState())).toBe('manual')
  })
})

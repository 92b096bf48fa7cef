import { act, screen } from '@testing-library/react-native'

import {
  BEACON_PERMISSIONS,
  getSentPayloads,
  START_POSITION,
  START_ZONE
} from '../../../test/support/beacon/beaconStore'
import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectBeaconMode, selectProfile } from '../../store/profile'

function renderProfile({ profile, permissions = BEACON_PERMISSIONS } = {}) {
  return renderApp({
    tab: 'Profile',
    position: START_POSITION,
    permissions,
    profile: { ...OPERATOR_PROFILE, ...profile }
  })
}

async function chooseSmartMode(options) {
  const app = await renderProfile(options)
  await app.user.press(screen.getByRole('radio', { name: 'Smart' }))
  await advanceTime(1000)
  return app
}

async function pressButton({ user }, name) {
  await user.press(screen.getByRole('button', { name }))
  await advanceTime(1000)
}

describe('ProfileScreen', () => {
  it('leads a listener to the callsign form', async () => {
    const app = await renderApp({ tab: 'Profile' })

    await pressButton(app, 'Add your callsign')

    expect(screen.getByLabelText('Callsign')).toBeOnTheScreen()
  })

  it('says which path remains when the other is unavailable', async () => {
    const { user } = await renderProfile()

    await user.press(screen.getByRole('radio', { name: 'Both' }))

    expect(screen.getByText(/^Sending over the internet only/)).toBeOnTheScreen()
  })

  it('does not report readiness while its only path is offline', async () => {
    const { services } = await renderProfile()

    await act(async () => services.network.setValue(false))

    expect(screen.getByRole('button', { name: /^Edit station/ })).toHaveTextContent(/No connection/)
  })

  it("stores the car's live traffic switch", async () => {
    const { user, store } = await renderProfile()

    await user.press(screen.getByRole('switch', { name: 'Live traffic' }))

    expect(selectProfile(store.getState()).carTraffic).toBe(true)
  })
})

describe('Beacon now', () => {
  const CONFIRMATION_CASES = [
    ['while the mode is off', { beaconMode: 'off' }, 'Send beacon'],
    ['in the privacy zone', { beaconMode: 'manual', privacyZone: START_ZONE }, 'Send anyway']
  ]

  it.each(CONFIRMATION_CASES)('sends nothing %s if the user cancels', async (_description, profile) => {
    const app = await renderProfile({ profile })

    await pressButton(app, 'Beacon now')
    await pressButton(app, 'Cancel')

    expect(getSentPayloads(app)).toEqual([])
  })

  it.each(CONFIRMATION_CASES)('sends %s if the user confirms', async (_description, profile, confirmLabel) => {
    const app = await renderProfile({ profile })

    await pressButton(app, 'Beacon now')
    await pressButton(app, confirmLabel)

    expect(screen.getByText('Last sent just now · Internet')).toBeOnTheScreen()
  })
})

describe('choosing an automatic mode', () => {
  const FOREGROUND_ONLY = { permissions: { location: 'granted' }, profile: { hasDeclinedPrivacyZone: true } }

  it('sends no beacon while the privacy zone is being set', async () => {
    const app = await chooseSmartMode()

    await pressButton(app, 'Set a zone')

    expect(getSentPayloads(app)).toEqual([])
  })

  it('starts paused once the zone is saved', async () => {
    const app = await chooseSmartMode()

    await pressButton(app, 'Set a zone')
    await pressButton(app, 'Save zone')

    expect(screen.getByText('Paused in your privacy zone')).toBeOnTheScreen()
  })

  it('stays off if the zone editor closes without saving', async () => {
    const app = await chooseSmartMode()

    await pressButton(app, 'Set a zone')
    await pressButton(app, 'Back')

    expect(selectBeaconMode(app.store.getState())).toBe('off')
  })

  it('starts when the zone is declined', async () => {
    const app = await chooseSmartMode()

    await pressButton(app, 'Beacon everywhere')

    expect(screen.getByText('Next beacon in 30 min')).toBeOnTheScreen()
  })

  it.each([
    ['Continue', 'granted'],
    ['Not now', 'requestable']
  ])('after "%s" in the disclosure has the background location status %s', async (buttonName, expectedStatus) => {
    const app = await chooseSmartMode(FOREGROUND_ONLY)

    await pressButton(app, buttonName)

    expect(await app.services.permissions.check('backgroundLocation')).toBe(expectedStatus)
  })

  it('warns that beacons stop without background location', async () => {
    const app = await chooseSmartMode(FOREGROUND_ONLY)

    await pressButton(app, 'Not now')

    expect(screen.getByText(/^Beacons stop when you leave the app/)).toBeOnTheScreen()
  })
})

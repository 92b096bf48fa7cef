import { act, screen } from '@testing-library/react-native'

import { connectFakeTnc, TCP_TNC_CONFIG } from '../../../dev/fakes/connectFakeTnc'
import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectProfile } from '../../store/profile'
import { selectRfPath, selectTncConfig, transmitLine } from '../../store/tnc'

const LINE = 'Q1ABC-7>APZWDP:>hi'

/** `tncSettings` are assigned to the fake TNC, and `arrange` runs after that. */
function renderRadio({ tncSettings, arrange, ...options } = {}) {
  return renderApp({
    route: { name: 'Radio' },
    permissions: { bluetooth: 'granted' },
    arrange: app => {
      Object.assign(app.services.tnc, tncSettings)
      return arrange?.(app)
    },
    ...options
  })
}

const connectBle = ({ store }) => connectFakeTnc(store)
const connectTcp = ({ store }) => connectFakeTnc(store, TCP_TNC_CONFIG)
const getButton = name => screen.getByRole('button', { name })

describe('RadioScreen: Bluetooth scan', () => {
  it('lists devices with their signal strength once Bluetooth is allowed', async () => {
    const { user } = await renderRadio({ permissions: { bluetooth: 'requestable' } })

    await user.press(getButton('Allow Bluetooth'))

    expect(await screen.findByRole('button', { name: 'UV-PRO' })).toHaveTextContent(/Fair signal · -74 dBm/)
  })

  it('connects to the pressed device', async () => {
    const { user } = await renderRadio()

    await user.press(getButton('UV-PRO'))

    expect(screen.getByRole('heading', { name: 'UV-PRO' })).toBeOnTheScreen()
    expect(screen.getByText('Connected')).toBeOnTheScreen()
  })

  it('stops scanning when a device is chosen', async () => {
    const { user, services } = await renderRadio()

    await user.press(getButton('UV-PRO'))

    expect(services.tnc.isScanning).toBe(false)
  })

  it('finds a device in a second scan after an empty one', async () => {
    const { user, services } = await renderRadio({ tncSettings: { nearbyDevices: [] } })
    await advanceTime(15_000)
    services.tnc.nearbyDevices = [{ id: '02:00:00:00:00:09', name: null, rssi: -60 }]

    await user.press(getButton('Scan again'))

    expect(getButton('Unnamed TNC')).toBeOnTheScreen()
  })

  it('replaces the "Bluetooth is off" state with devices when Bluetooth is turned on', async () => {
    const { services } = await renderRadio({ arrange: app => app.services.tnc.setBluetoothOn(false) })
    expect(screen.getByText(/^Bluetooth is off/)).toBeOnTheScreen()

    await act(async () => services.tnc.setBluetoothOn(true))

    expect(getButton('Mobilinkd TNC4')).toBeOnTheScreen()
  })
})

describe('RadioScreen: network form', () => {
  async function renderFormWithHost(text) {
    const app = await renderRadio()
    await app.user.press(screen.getByRole('radio', { name: 'Network' }))
    await app.user.paste(screen.getByLabelText('Host'), text)
    return app
  }

  it('connects to the host on port 8001 by default', async () => {
    const { user, store } = await renderFormWithHost(' DigiPi.local ')

    await user.press(getButton('Connect'))

    expect(selectTncConfig(store.getState())).toEqual({ kind: 'tcp', host: 'digipi.local', port: 8001 })
  })

  it('moves a pasted port to the port field', async () => {
    await renderFormWithHost('[fd00::20]:8100')

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('fd00::20')
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8100')
  })

  it('explains an invalid host', async () => {
    const { user } = await renderFormWithHost('192.168.1')

    await user.press(getButton('Connect'))

    expect(screen.getByText(/^That isn’t a host name or IP address/)).toBeOnTheScreen()
  })

  it('keeps the typed host while the Bluetooth list is shown', async () => {
    const { user } = await renderFormWithHost('digipi')

    await user.press(screen.getByRole('radio', { name: 'Bluetooth' }))
    await user.press(screen.getByRole('radio', { name: 'Network' }))

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('digipi')
  })

  it('requires a confirmation to close with an unsubmitted address', async () => {
    const { user } = await renderFormWithHost('digipi')

    await user.press(getButton('Back'))

    expect(getButton('Discard')).toBeOnTheScreen()
  })

  it('offers the saved address for correction', async () => {
    const { user } = await renderRadio({ arrange: connectTcp })

    await user.press(getButton('Change address or TNC'))

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('direwolf.local')
  })
})

describe('RadioScreen: saved TNC', () => {
  it('counts packets in and out', async () => {
    const { store, services } = await renderRadio({ arrange: connectBle })

    await act(async () => {
      services.tnc.receiveLine('Q2DEF>APRS:>one')
      services.tnc.receiveLine('Q2DEF>APRS:>two')
      await store.dispatch(transmitLine(LINE))
    })

    expect(screen.getByLabelText('Packets in 2')).toBeOnTheScreen()
    expect(screen.getByLabelText('Packets out 1')).toBeOnTheScreen()
  })

  it('shows a lost link with the time of the next attempt', async () => {
    const { services } = await renderRadio({ arrange: connectTcp })

    await act(async () => services.tnc.dropLink())

    expect(screen.getByText('Disconnected')).toBeOnTheScreen()
    expect(screen.getByText('Trying again in 2 s')).toBeOnTheScreen()
  })

  it.each([
    ['connectionRefused', 'ios', /Check the port/],
    ['hostUnreachable', 'ios', /Local Network must be allowed/],
    ['hostUnreachable', 'android', /turn off mobile data/]
  ])('says what to do about %s on %s', async (connectErrorCode, platform, expectedText) => {
    await renderRadio({ device: { platform }, tncSettings: { connectErrorCode }, arrange: connectTcp })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('asks for pairing when the TNC refuses a write', async () => {
    const { store } = await renderRadio({ tncSettings: { writeErrorCode: 'pairingRequired' }, arrange: connectBle })

    await act(() => Promise.allSettled([store.dispatch(transmitLine(LINE))]))

    expect(screen.getByText(/^The TNC needs to be paired/)).toBeOnTheScreen()
  })

  it('opens the system settings when the Bluetooth permission is blocked', async () => {
    const { user, services } = await renderRadio({ permissions: { bluetooth: 'blocked' }, arrange: connectBle })
    services.permissions.settingsOpenCount = 0

    await user.press(getButton('Open phone settings'))

    expect(services.permissions.settingsOpenCount).toBe(1)
  })

  it('connects again after Disconnect', async () => {
    const { user } = await renderRadio({ arrange: connectBle })
    await user.press(getButton('Disconnect'))

    await user.press(getButton('Connect'))

    expect(screen.getByText('Connected')).toBeOnTheScreen()
  })

  it('forgets the TNC after a confirmation', async () => {
    const { user, store } = await renderRadio({ arrange: connectBle })

    await user.press(getButton('Forget this TNC'))
    await user.press(getButton('Forget'))

    expect(selectTncConfig(store.getState())).toBeNull()
  })

  it('says that nothing goes on the air while the profile transmits by internet only', async () => {
    await renderRadio({ profile: { ...OPERATOR_PROFILE, transmitVia: 'internet' }, arrange: connectBle })

    expect(screen.getByText('Not transmitting by radio')).toBeOnTheScreen()
  })

  it('selects RF as the transmit path', async () => {
    const { user, store } = await renderRadio({ profile: OPERATOR_PROFILE, arrange: connectBle })

    await user.press(screen.getByRole('radio', { name: 'Radio' }))

    expect(selectProfile(store.getState()).transmitVia).toBe('rf')
  })

  it('leads a listener to the callsign form', async () => {
    const { user } = await renderRadio({ arrange: connectBle })

    await user.press(getButton('Not transmitting by radio'))

    expect(screen.getByLabelText('Callsign')).toBeOnTheScreen()
  })
})

describe('RadioScreen: RF path', () => {
  async function selectPathOption(user, name) {
    await user.press(getButton('RF path'))
    await user.press(screen.getByRole('radio', { name }))
  }

  async function saveCustomPath(user, text) {
    await selectPathOption(user, 'Custom path')
    await user.paste(screen.getByLabelText('Digipeaters'), text)
    await user.press(getButton('Save'))
  }

  it('stores a preset', async () => {
    const { user, store } = await renderRadio()

    await selectPathOption(user, 'Space station (ISS)')

    expect(selectRfPath(store.getState())).toEqual(['ARISS'])
  })

  it('stores a custom path typed in lower case', async () => {
    const { user, store } = await renderRadio()

    await saveCustomPath(user, 'q3dig-3, wide2-1')

    expect(selectRfPath(store.getState())).toEqual(['Q3DIG-3', 'WIDE2-1'])
  })

  it('keeps the text of a dismissed custom path', async () => {
    const { user } = await renderRadio()
    await saveCustomPath(user, 'wide2-22')
    await user.press(getButton('Cancel'))
    await advanceTime(1000)

    await selectPathOption(user, 'Custom path')

    expect(screen.getByLabelText('Digipeaters')).toHaveDisplayValue('wide2-22')
  })

  it('explains an invalid custom path', async () => {
    const { user } = await renderRadio()

    await saveCustomPath(user, 'wide2-22')

    expect(screen.getByText(/^Each digipeater is up to 6 letters or digits/)).toBeOnTheScreen()
  })
})

describe('RadioStatusRow', () => {
  it('shows the status and counters on the Profile tab', async () => {
    const { services } = await renderApp({ tab: 'Profile', profile: OPERATOR_PROFILE, arrange: connectBle })

    await act(async () => services.tnc.receiveLine('Q2DEF>APRS:>hi'))

    expect(getButton('Connected · 1 in, 0 out')).toBeOnTheScreen()
  })
})

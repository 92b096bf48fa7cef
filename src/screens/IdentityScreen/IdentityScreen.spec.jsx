import { screen } from '@testing-library/react-native'

import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectProfile } from '../../store/profile'

async function renderIdentity(profile) {
  const { user, store } = await renderApp({ route: { name: 'Identity' }, profile })
  return {
    getProfile: () => selectProfile(store.getState()),
    enterText: (label, text) => user.paste(screen.getByLabelText(label), text),
    async pressControl(name, role = 'button') {
      await user.press(screen.getByRole(role, { name }))
      await advanceTime(500)
    }
  }
}

describe('IdentityScreen', () => {
  it('saves a callsign that was typed in Turkish with its SSID', async () => {
    const { enterText, pressControl, getProfile } = await renderIdentity()

    await enterText('Callsign', 'q1ıab-7')
    await enterText('Passcode', '10642')
    await pressControl(/^I hold a valid/, 'checkbox')
    await pressControl('Save')

    expect(getProfile()).toMatchObject({ callsign: 'Q1IAB', ssid: 7, passcode: 10642, licenseConfirmed: true })
  })

  it('closes after saving', async () => {
    const { enterText, pressControl } = await renderIdentity()

    await enterText('Callsign', 'q1abc')
    await pressControl('Save')

    expect(screen.queryByLabelText('Callsign')).not.toBeOnTheScreen()
  })

  it('names the rule that a callsign breaks', async () => {
    const { enterText, pressControl } = await renderIdentity()

    await enterText('Callsign', 'qabc')
    await pressControl('Save')

    expect(screen.getByText('Use 3 to 6 letters and digits, with at least one digit.')).toBeOnTheScreen()
  })

  it('reports a passcode that does not match', async () => {
    const { enterText } = await renderIdentity(OPERATOR_PROFILE)

    await enterText('Passcode', '12345')

    expect(screen.getByText(/^Invalid passcode for this callsign/)).toBeOnTheScreen()
  })

  it('asks for the licence confirmation again when the callsign changes', async () => {
    const { enterText } = await renderIdentity(OPERATOR_PROFILE)

    await enterText('Callsign', 'Q2XYZ')

    expect(screen.getByRole('checkbox')).not.toBeChecked()
  })

  it('keeps the licence confirmation when only the SSID changes', async () => {
    const { enterText } = await renderIdentity(OPERATOR_PROFILE)

    await enterText('Callsign', 'q1abc-9')

    expect(screen.getByRole('checkbox')).toBeChecked()
  })

  it('turns beaconing off for a new callsign', async () => {
    const { enterText, pressControl, getProfile } = await renderIdentity({ ...OPERATOR_PROFILE, beaconMode: 'smart' })

    await enterText('Callsign', 'Q2XYZ')
    await pressControl('Save')

    expect(getProfile().beaconMode).toBe('off')
  })

  it('previews the packet with the unsaved values', async () => {
    const { enterText, pressControl } = await renderIdentity(OPERATOR_PROFILE)

    await enterText('Comment', 'QRV')
    await pressControl('SSID')
    await pressControl('9 · Main vehicle', 'radio')

    expect(screen.getByText('Q1ABC-9>APZWDP,TCPIP*:\n=4830.00N/01115.00E[QRV')).toBeOnTheScreen()
  })

  it('saves a symbol that was searched for and given an overlay', async () => {
    const { enterText, pressControl, getProfile } = await renderIdentity(OPERATOR_PROFILE)

    await pressControl('Symbol')
    await enterText('Search by name or code', 'top car')
    await pressControl('Car, top view', 'radio')
    await pressControl('Overlay H', 'radio')
    await pressControl('Use symbol')
    await pressControl('Save')

    expect(getProfile()).toMatchObject({ symbolTable: 'H', symbolCode: '>' })
  })

  it('keeps typed text when the user cancels closing the screen', async () => {
    const { enterText, pressControl } = await renderIdentity(OPERATOR_PROFILE)

    await enterText('Comment', 'QRV')
    await pressControl('Back')
    await pressControl('Keep editing')

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('QRV')
  })

  it('closes when the user discards the changes', async () => {
    const { enterText, pressControl } = await renderIdentity(OPERATOR_PROFILE)

    await enterText('Comment', 'QRV')
    await pressControl('Back')
    await pressControl('Discard')

    expect(screen.queryByLabelText('Comment')).not.toBeOnTheScreen()
  })

  it('removes the callsign after a confirmation', async () => {
    const { pressControl, getProfile } = await renderIdentity(OPERATOR_PROFILE)

    await pressControl('Remove callsign')
    await pressControl('Remove')

    expect(getProfile()).toMatchObject({ callsign: null, passcode: null, licenseConfirmed: false })
  })
})

import { fireEvent, screen } from '@testing-library/react-native'

import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'

const NEARBY_LINES = [
  'QK2FABC>APRS,TCPIP*:=4830.00N/01115.00E>mobile',
  'Q2DEF-GW>APRS,TCPIP*:=4831.00N/01115.00E&gateway'
]

async function renderNewMessage() {
  const app = await renderApp({
    route: { name: 'NewMessage' },
    profile: OPERATOR_PROFILE,
    permissions: { location: 'granted' },
    position: { lat: 48.5, lon: 11.2 },
    arrange: ({ services }) => NEARBY_LINES.forEach(line => services.stationFeed.receiveLine(line, Date.now()))
  })
  await advanceTime(2000)
  return app
}

async function submitRecipient(text) {
  const app = await renderNewMessage()
  fireEvent.changeText(screen.getByLabelText('Callsign or service'), text)
  await app.user.press(screen.getByRole('button', { name: /^Write to / }))
  return app
}

it.each([
  [' q1abcd ', 'Q1ABCD'],
  ['ｑ２ｄｅｆ－９', 'Q2DEF-9'],
  ['Q2DEF–9', 'Q2DEF-9'],
  ['Q2DEF-0', 'Q2DEF'],
  ['wlnk-1', 'WLNK-1'],
  ['QK2FABC', 'QK2FABC'],
  ['Q2DEF-GW', 'Q2DEF-GW']
])('opens %j as the conversation with %s', async (text, expectedPeer) => {
  await submitRecipient(text)

  expect(screen.getByText(expectedPeer)).toHaveProp('role', 'heading')
})

it('explains an invalid addressee', async () => {
  await submitRecipient('Q2DEF/P')

  expect(screen.getByText('Use up to 9 letters, digits and dashes.')).toBeOnTheScreen()
})

it('opens an unknown addressee after a confirmation', async () => {
  const { user } = await submitRecipient('WXBOTT')

  await user.press(screen.getByRole('button', { name: 'Write anyway' }))

  expect(screen.getByRole('heading', { name: 'W X B O T T' })).toBeOnTheScreen()
})

it('suggests nearby stations, except unattended ones', async () => {
  await renderNewMessage()

  expect(screen.getByText('QK2FABC')).toBeOnTheScreen()
  expect(screen.queryByText('Q2DEF-GW')).toBeNull()
})

it('opens a suggested service', async () => {
  const { user } = await renderNewMessage()

  await user.press(screen.getByRole('button', { name: /Weather forecast/ }))

  expect(screen.getByRole('heading', { name: 'W X B O T' })).toBeOnTheScreen()
})

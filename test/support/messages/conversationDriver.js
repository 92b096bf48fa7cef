import { computePasscode } from '@widepath/aprs'

import { simulatorClient } from '../backend'
import { GRANTED_PERMISSIONS, launchApp } from '../browser'

/** Launches the app as `callsign`-7, who may transmit. */
export function launchOperatorApp(callsign) {
  const profile = { callsign, ssid: 7, passcode: computePasscode(callsign), licenseConfirmed: true }
  return launchApp({ profile, permissions: GRANTED_PERMISSIONS })
}

export const openConversation = (app, peer) => app.openRoute({ name: 'Conversation', params: { peer } })

export const typeMessage = (app, text) => app.getByRole('textbox', { name: 'Message' }).fill(text)

export async function sendMessage(app, text) {
  await typeMessage(app, text)
  await app.getByRole('button', { name: 'Send' }).tap()
}

/** Resolves with the lines that `stationId` has sent to the simulator. */
export async function fetchTransmittedLines(stationId) {
  const transmissions = await simulatorClient.getTransmissions(stationId)
  return transmissions.map(({ line }) => line)
}

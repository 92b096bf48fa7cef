import { getBackendSettings, simulatorClient } from '../backend'
import { waitUntil } from '../waitUntil'

export function waitForKissClient() {
  return waitUntil(async () => (await simulatorClient.getConnections()).kissClientCount === 1)
}

/** Enters the address of the simulator's TCP KISS TNC on the Radio screen, and returns to the previous screen. */
export async function connectToSimulatorTnc(app) {
  const { host, kissPort } = getBackendSettings()
  await app.openRoute({ name: 'Radio' })
  await app.getByRole('radio', { name: 'Network' }).tap()
  await app.getByLabel('Host').fill(`${host}:${kissPort}`)
  await app.getByRole('button', { name: 'Connect' }).tap()
  await app.getByText('Connected').waitFor()
  await waitForKissClient()
  await app.getByRole('button', { name: 'Back' }).tap()
}

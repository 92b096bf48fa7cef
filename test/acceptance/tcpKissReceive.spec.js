import { simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'
import { connectToSimulatorTnc, waitForKissClient } from '../support/tnc/connectToSimulatorTnc'

// No simulated station is near, so none can cover the tapped symbol.
const POSITION = { lat: 66.5, lon: 17.25 }

async function launchWithTnc() {
  const app = await launchApp({ permissions: GRANTED_PERMISSIONS, position: POSITION })
  await connectToSimulatorTnc(app)
  return app
}

describe('a TCP KISS TNC on the local host', () => {
  it('puts the station of a received frame on the map, marked RF', async () => {
    const app = await launchWithTnc()

    await simulatorClient.injectRfLines(['Q5KIS-9>APRS,WIDE1-1:!6632.00N/01718.00E>heard on the air'])

    await app.map.tapFeature({ id: 'Q5KIS-9' })
    await expect(app.getByText('heard on the air')).toBeVisible()
    await expect(app.getByLabel('Heard by your radio')).toBeVisible()
  })

  it('delivers frames again after it has dropped the connection', async () => {
    const app = await launchWithTnc()
    await simulatorClient.dropKissConnections()
    await waitForKissClient()

    await simulatorClient.injectRfLines(['Q5KIS-7>APRS:!6632.00N/01718.00E[heard after the reconnect'])

    await app.map.tapFeature({ id: 'Q5KIS-7' })
    await expect(app.getByText('heard after the reconnect')).toBeVisible()
  })
})

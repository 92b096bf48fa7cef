import { simulatorClient } from '../support/backend'
import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'
import { openConversation, sendMessage } from '../support/messages/conversationDriver'
import { connectToSimulatorTnc, waitForKissClient } from '../support/tnc/connectToSimulatorTnc'
import { waitUntil } from '../support/waitUntil'

const PROFILE = {
  callsign: 'Q5OFF',
  ssid: 7,
  passcode: null,
  licenseConfirmed: true,
  transmitVia: 'rf',
  beaconMode: 'manual',
  symbolTable: '/',
  symbolCode: '[',
  comment: 'On the summit'
}

/** Starts the app cold with a saved TNC. It has never reached Firebase or signed in. */
async function launchOffGrid() {
  const app = await launchApp({
    isConnected: false,
    permissions: GRANTED_PERMISSIONS,
    position: { lat: 47.5, lon: 11.25 },
    profile: PROFILE
  })
  await connectToSimulatorTnc(app)
  await app.restart()
  await app.getByText('TCP TNC').waitFor()
  await waitForKissClient()
  return app
}

function waitForTransmissionContaining(text) {
  return waitUntil(async () => {
    const transmissions = await simulatorClient.getTransmissions('Q5OFF-7')
    return transmissions.find(({ line }) => line.includes(text))
  })
}

describe('a cold start with a TNC and Firebase unreachable', () => {
  it('shows a heard station on the map', async () => {
    const app = await launchOffGrid()

    await simulatorClient.injectRfLines(['Q5HUT>APRS:!4732.00N/01118.00E-Hut is open'])

    await app.map.tapFeature({ id: 'Q5HUT' })
    await expect(app.getByText('Hut is open')).toBeVisible()
  })

  it('transmits a beacon', async () => {
    const app = await launchOffGrid()

    await app.getByRole('button', { name: 'Beacon now' }).tap()

    expect(await waitForTransmissionContaining('On the summit')).toMatchObject({
      via: 'rf',
      line: 'Q5OFF-7>APZWDP,WIDE1-1,WIDE2-1:=4730.00N/01115.00E[On the summit'
    })
  })

  it('delivers a message that the peer acks', async () => {
    await simulatorClient.setPeer({ stationId: 'Q5VAL-9', behavior: 'ack' })
    const app = await launchOffGrid()
    await openConversation(app, 'Q5VAL-9')

    await sendMessage(app, 'Down by six')

    await expect(app.getByText(/Delivered/)).toBeVisible()
  })

  it('shows and acks a received message', async () => {
    const app = await launchOffGrid()
    await openConversation(app, 'Q5VAL-9')

    await simulatorClient.injectRfLines(['Q5VAL-9>APRS::Q5OFF-7  :Storm from the west{42'])

    await expect(app.getByText('Storm from the west')).toBeVisible()
    expect(await waitForTransmissionContaining(':ack')).toMatchObject({
      via: 'rf',
      line: 'Q5OFF-7>APZWDP,WIDE1-1,WIDE2-1::Q5VAL-9  :ack42'
    })
  })
})

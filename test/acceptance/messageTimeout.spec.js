import { getBackendSettings, simulatorClient } from '../support/backend'
import { launchOperatorApp, openConversation, sendMessage } from '../support/messages/conversationDriver'

const ACK_TIMEOUT_MS = 210_000 * getBackendSettings().timeScale

const getRetryButton = app => app.getByRole('button', { name: /No answer after 4 tries · Retry$/ })

async function sendToSilentPeer({ callsign, peer }) {
  const app = await launchOperatorApp(callsign)
  await openConversation(app, peer)
  await sendMessage(app, 'test')
  return app
}

describe('a message that the peer never acks', () => {
  it('fails after 3 retries and the ack timeout, and offers Retry', async () => {
    const app = await sendToSilentPeer({ callsign: 'Q7TMO', peer: 'Q7PRD' })

    await expect(getRetryButton(app)).toBeVisible()

    const transmissions = await simulatorClient.getTransmissions('Q7TMO-7')
    expect(transmissions).toMatchObject(Array(4).fill({ line: 'Q7TMO-7>APZWDP,TCPIP*::Q7PRD    :test{1' }))
    expect(Date.now() - transmissions[0].receivedAt).toBeGreaterThanOrEqual(ACK_TIMEOUT_MS)
  })

  it('is delivered on Retry once the peer acks', async () => {
    const app = await sendToSilentPeer({ callsign: 'Q7RTY', peer: 'Q7PRH' })
    await expect(getRetryButton(app)).toBeVisible()
    await simulatorClient.setPeer({ stationId: 'Q7PRH', behavior: 'ack' })

    await getRetryButton(app).tap()

    await expect(app.getByText(/ · Delivered$/)).toBeVisible()
  })
})

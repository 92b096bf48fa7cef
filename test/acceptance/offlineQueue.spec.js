import { simulatorClient } from '../support/backend'
import {
  fetchTransmittedLines,
  launchOperatorApp,
  openConversation,
  sendMessage
} from '../support/messages/conversationDriver'
import { waitUntil } from '../support/waitUntil'

it('queues a message in airplane mode and sends it on reconnecting', async () => {
  const app = await launchOperatorApp('Q7OFA')
  await app.phone.setConnected(false)
  await expect(app.getByText('Offline')).toBeVisible()
  await openConversation(app, 'Q7PRF')

  await sendMessage(app, 'test')

  await expect(app.getByText(/ · Queued$/)).toBeVisible()
  expect(await fetchTransmittedLines('Q7OFA-7')).toEqual([])

  await app.phone.setConnected(true)

  await expect(app.getByText(/ · Sent/)).toBeVisible()
  expect(await fetchTransmittedLines('Q7OFA-7')).toContain('Q7OFA-7>APZWDP,TCPIP*::Q7PRF    :test{1')
})

it('sends queued messages in order after a restart', async () => {
  await simulatorClient.setPeer({ stationId: 'Q7PRG', behavior: 'ack' })
  const app = await launchOperatorApp('Q7OFB')
  await app.phone.setConnected(false)
  await openConversation(app, 'Q7PRG')
  await sendMessage(app, 'first')
  await sendMessage(app, 'second')

  await app.restart()
  await app.phone.setConnected(true)
  await openConversation(app, 'Q7PRG')

  await waitUntil(async () => (await app.getByText(/ · Delivered$/).count()) === 2)
  // A slow ack can cause a retry, which repeats a line.
  expect(Array.from(new Set(await fetchTransmittedLines('Q7OFB-7')))).toEqual([
    'Q7OFB-7>APZWDP,TCPIP*::Q7PRG    :first{1',
    'Q7OFB-7>APZWDP,TCPIP*::Q7PRG    :second{2'
  ])
})

import { simulatorClient } from '../support/backend'
import {
  fetchTransmittedLines,
  launchOperatorApp,
  openConversation,
  sendMessage
} from '../support/messages/conversationDriver'
import { waitUntil } from '../support/waitUntil'

// Runs in the page. A status can be replaced sooner than a test could poll for it.
function recordStatuses() {
  window.shownStatuses = new Set()
  const observer = new MutationObserver(() => {
    const status = document.body.textContent.match(/ · (Queued|Sent|Delivered)/)?.[1]
    if (status) window.shownStatuses.add(status)
  })
  observer.observe(document.body, { subtree: true, childList: true, characterData: true })
}

it('shows queued, then sent, then delivered when the ack arrives', async () => {
  const app = await launchOperatorApp('Q7ACK')
  await openConversation(app, 'Q7PRA')
  await app.page.evaluate(recordStatuses)

  await sendMessage(app, 'test')
  await expect(app.getByText(/ · Sent/)).toBeVisible()
  await simulatorClient.injectLines(['Q7PRA>APRS,TCPIP*::Q7ACK-7  :ack1'])

  await expect(app.getByText(/ · Delivered$/)).toBeVisible()
  expect(await app.page.evaluate(() => Array.from(window.shownStatuses))).toEqual(['Queued', 'Sent', 'Delivered'])
  expect(await fetchTransmittedLines('Q7ACK-7')).toContain('Q7ACK-7>APZWDP,TCPIP*::Q7PRA    :test{1')
})

it('shows a rejection', async () => {
  await simulatorClient.setPeer({ stationId: 'Q7PRB', behavior: 'reject' })
  const app = await launchOperatorApp('Q7REJ')
  await openConversation(app, 'Q7PRB')

  await sendMessage(app, 'test')

  await expect(app.getByText(/ · Rejected/)).toBeVisible()
})

it('shows and acks an incoming message', async () => {
  const app = await launchOperatorApp('Q7INC')
  await app.getByRole('tab', { name: 'Messages' }).tap()

  await simulatorClient.injectLines(['Q7PRC>APRS,TCPIP*::Q7INC-7  :on my way{42'])

  await expect(app.getByRole('button', { name: /^Q 7 P R C, 1 unread, on my way/ })).toBeVisible()
  const ackLine = await waitUntil(async () => (await fetchTransmittedLines('Q7INC-7'))[0])
  expect(ackLine).toBe('Q7INC-7>APZWDP,TCPIP*::Q7PRC    :ack42')
})

import { simulatorClient } from '../support/backend'
import {
  fetchTransmittedLines,
  launchOperatorApp,
  openConversation,
  sendMessage
} from '../support/messages/conversationDriver'

it('fails after 3 retries without an ack, and delivers on Retry', async () => {
  const app = await launchOperatorApp('Q7TMO')
  await openConversation(app, 'Q7PRD')
  const retryButton = app.getByRole('button', { name: /No answer after 4 tries · Retry$/ })

  await sendMessage(app, 'test')

  await expect(retryButton).toBeVisible()
  expect(await fetchTransmittedLines('Q7TMO-7')).toEqual(Array(4).fill('Q7TMO-7>APZWDP,TCPIP*::Q7PRD    :test{1'))

  await simulatorClient.setPeer({ stationId: 'Q7PRD', behavior: 'ack' })
  await retryButton.tap()

  await expect(app.getByText(/ · Delivered$/)).toBeVisible()
})

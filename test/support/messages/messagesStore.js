import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import { selectConversationMessages, sendMessage } from '../../../src/store/messages'
import { restartTestStore } from '../createTestStore'
import { runDueWork, startOperatorStore } from '../outbox/outboxStore'

/** Starts Q1ABC-7 with a connected TNC, transmitting by RF only unless `profileChanges` says otherwise. */
export async function startRadioStore(profileChanges) {
  const app = await startOperatorStore({ transmitVia: 'rf', ...profileChanges })
  await connectFakeTnc(app.store)
  return app
}

/** Kills the app and starts it again against the same server. */
export async function restartApp(app) {
  const { auth, inbox, outbox, permissions } = app.services
  const restartedApp = await restartTestStore(app, { services: { auth, inbox, outbox, permissions } })
  await runDueWork()
  return restartedApp
}

export const getMessages = (store, peer = 'Q2DEF') => selectConversationMessages(store.getState(), peer)
export const getTexts = (store, peer) => getMessages(store, peer).map(message => message.text)
export const getStatuses = (store, peer) => getMessages(store, peer).map(message => message.status)

/** Sends a message and runs its first transmission. Resolves with its id. */
export async function sendText(store, text = 'hello', peer = 'Q2DEF') {
  store.dispatch(sendMessage({ peer, text }))
  await runDueWork()
  return getMessages(store, peer).at(-1).id
}

/** Stores "hi{1" from Q2DEF to Q1ABC-7 on the server. */
export function addInboxMessage(services, changes) {
  return services.inbox.addMessage({ sender: 'Q2DEF', addressee: 'Q1ABC-7', text: 'hi', msgNo: '1', ...changes })
}

/** Stores "ack1" from Q2DEF to Q1ABC-7 on the server. */
export function addInboxAck(services, changes) {
  return services.inbox.addAck({ sender: 'Q2DEF', addressee: 'Q1ABC-7', msgNo: '1', ...changes })
}

const getPayload = line => line.slice(line.indexOf(':') + 1)

export const getInternetPayloads = services => services.outbox.getSubmittedLines().map(getPayload)
export const getRfPayloads = services => services.tnc.transmittedLines.map(getPayload)

/** Updates the latest outbox document as the server would. */
export function updateLastDelivery({ outbox }, changes) {
  outbox.updateDelivery(outbox.getSubmittedItems().at(-1).id, changes)
}

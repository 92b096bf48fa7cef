import { computePasscode } from '@widepath/aprs'

import { createAuth } from '../../src/services/firebase/auth.js'
import { createOutbox } from '../../src/services/firebase/outbox.js'
import { createClientApp, getAdminFirestore, simulatorClient } from '../support/backend/index.js'
import { createTestStore, OPERATOR_PROFILE, restartTestStore } from '../support/createTestStore.js'
import { getStatusReport, queueMessage } from '../support/outbox/outboxStore.js'
import { waitUntil } from '../support/waitUntil.js'

/** Starts the phone's store on the real auth and outbox adapters. */
async function startApp(callsign) {
  const clientApp = createClientApp()
  const adapters = { auth: createAuth(clientApp), outbox: createOutbox(clientApp.firestore) }
  const profile = { ...OPERATOR_PROFILE, callsign, passcode: computePasscode(callsign) }
  return { ...(await createTestStore({ profile, services: adapters })), adapters }
}

function waitForAckOrRej(store, id) {
  return waitUntil(() => ['acked', 'rejected'].find(status => getStatusReport(store, id).status === status))
}

afterEach(() => simulatorClient.resetState())

describe('a message from the store', () => {
  it.each([
    ['ack', 'acked', 'Q4SA'],
    ['reject', 'rejected', 'Q4SB']
  ])('to a peer with the behavior %s becomes %s', async (behavior, expected, callsign) => {
    await simulatorClient.setPeer({ stationId: 'Q2DEF', behavior })
    const { store } = await startApp(callsign)

    queueMessage(store)

    expect(await waitForAckOrRej(store, 'm1')).toBe(expected)
  })
})

describe('a restart with queued messages', () => {
  const MESSAGE_NUMBERS = ['1', '2', '3']
  let transmissions

  // The app is killed after the first document was created and before it learned of that.
  beforeAll(async () => {
    await simulatorClient.setPeer({ stationId: 'Q2DEF', behavior: 'ack' })
    const app = await startApp('Q4SC')
    const { submitItem } = app.adapters.outbox
    const firstSubmission = new Promise(resolve => {
      jest
        .spyOn(app.adapters.outbox, 'submitItem')
        .mockImplementationOnce(item => new Promise(() => resolve(submitItem(item))))
    })
    MESSAGE_NUMBERS.forEach(msgNo => queueMessage(app.store, msgNo))
    await firstSubmission

    const { store } = await restartTestStore(app, { services: app.adapters })
    await Promise.all(MESSAGE_NUMBERS.map(msgNo => waitForAckOrRej(store, `m${msgNo}`)))
    transmissions = await simulatorClient.getTransmissions('Q4SC-7')
  })

  it('creates one document for each', async () => {
    const { size } = await getAdminFirestore().collection('outbox').where('callsign', '==', 'Q4SC').get()

    expect(size).toBe(3)
  })

  // A slow ack can cause a retry, which is a repeated line but not a duplicate.
  it('transmits them in order', () => {
    expect([...new Set(transmissions.map(({ line }) => line))]).toEqual([
      'Q4SC-7>APZWDP,TCPIP*::Q2DEF    :hello{1',
      'Q4SC-7>APZWDP,TCPIP*::Q2DEF    :hello{2',
      'Q4SC-7>APZWDP,TCPIP*::Q2DEF    :hello{3'
    ])
  })

  it('transmits no duplicate', () => {
    expect(transmissions.map(({ outcome }) => outcome)).not.toContain('duplicate')
  })
})

import { PROTOCOL_TIMING } from '@widepath/domain'

import { createRelayFunctions } from '../../functions/src/relay'
import { enqueueRelay } from '../../functions/src/relay/relayTasks'
import { getAdminFirestore, simulatorClient } from '../support/backend'
import { waitUntil } from '../support/waitUntil'

// The emulator fires no schedule, so the watchdog's handler runs here. The relay that it enqueues runs in the emulator.
const { superviseRelay } = createRelayFunctions({ timing: PROTOCOL_TIMING })

async function fetchField(path, fieldName) {
  return (await getAdminFirestore().doc(path).get()).get(fieldName)
}

function fetchOwnerId() {
  return fetchField('leases/relay', 'ownerId')
}

function waitForNewOwner(previousOwnerId) {
  return waitUntil(async () => ![undefined, previousOwnerId].includes(await fetchOwnerId()))
}

/** Repeats a status packet until a relay, whose login may be incomplete, has stored it. */
function storeStatus(stationId) {
  return waitUntil(async () => {
    await simulatorClient.injectLines([`${stationId}>APRS,TCPIP*:>On air`])
    return fetchField(`stations/${stationId}`, 'statusText')
  })
}

describe('the deployed relay', () => {
  it('is started by the watchdog when nobody holds the lease', async () => {
    const previousOwnerId = await fetchOwnerId()
    await getAdminFirestore().doc('leases/relay').delete()

    await superviseRelay.run()
    await waitForNewOwner(previousOwnerId)

    expect(await storeStatus('Q1WDOG')).toBe('On air')
  })

  it('hands over to a successor from the task queue', async () => {
    await superviseRelay.run()
    const predecessorId = await waitUntil(fetchOwnerId)

    await enqueueRelay(predecessorId)
    await waitForNewOwner(predecessorId)

    expect(await storeStatus('Q1NEXT')).toBe('On air')
  })
})

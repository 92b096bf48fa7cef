import FakeTimers from '@sinonjs/fake-timers'
import { SECOND_MS } from '@widepath/domain'

import { generatePositionLines } from '../support/relay/generatePositionLines'
import { createGrpcError, startRelayTestBed } from '../support/relay/relayTestBed'
import { waitUntil } from '../support/waitUntil'

const MESSAGE = 'Q2DEF>APRS::Q1ABC-7  :at summit{1'

let testBed

function failCommit() {
  return Promise.reject(createGrpcError('UNAVAILABLE'))
}

/** Returns a commit interceptor that applies a batch with `path` and then reports a timeout. */
function createResponseLoss(path) {
  return async (commit, writtenPaths) => {
    const results = await commit()
    if (writtenPaths.includes(path)) throw createGrpcError('DEADLINE_EXCEEDED')
    return results
  }
}

/** Starts a relay whose commits fail from `startOutage` until `endOutage`. */
async function startRelayWithOutage(options) {
  const interceptCommit = jest.fn(commit => commit())
  const relay = await testBed.startRelay({ interceptCommit, ...options })

  function waitForRetries(retryCount) {
    relay.logger.warn.mockClear()
    return waitUntil(() => relay.logger.warn.mock.calls.length >= retryCount)
  }

  return {
    ...relay,
    waitForRetries,
    startOutage() {
      interceptCommit.mockImplementation(failCommit)
      return waitForRetries(1)
    },
    endOutage: () => interceptCommit.mockImplementation(commit => commit())
  }
}

async function isFeedConnected() {
  return (await testBed.firestore.doc('relayStatus/heartbeat').get()).get('isFeedConnected')
}

beforeEach(async () => {
  testBed = await startRelayTestBed()
})

afterEach(() => testBed.stop())

describe('a relay killed in mid-batch', () => {
  it('is replaced by one whose cell counts match the stored stations', async () => {
    const lines = generatePositionLines({ stationCount: 30 })
    const relay = await startRelayWithOutage({ intervals: { tileWriteIntervalMs: 3_600_000 } })
    await testBed.storeLines(lines.slice(0, 10))
    await waitUntil(async () => (await testBed.fetchDocuments('stationCells')).length > 0)
    await testBed.storeLines(lines.slice(10, 20))
    await relay.startOutage()
    testBed.publishLines(lines.slice(20))
    await relay.stop()
    await testBed.expireLease()

    await testBed.startRelay()

    await testBed.waitForCellTotal(20)
    expect(await testBed.fetchRawPackets()).toEqual(lines.slice(0, 20).sort())
  })

  it('is replaced by its waiting successor when its lease expires', async () => {
    const relay = await testBed.startRelay()
    await relay.stop()
    testBed.launchRelay({ predecessorId: (await testBed.fetchLease()).ownerId })
    await waitUntil(async () => (await testBed.fetchLease()).handover)
    testBed.publishLines([MESSAGE])

    await testBed.expireLease()
    await testBed.waitUntilStored()

    expect(await testBed.fetchRawPackets()).toEqual([MESSAGE])
  })
})

describe('two relays at once', () => {
  it('store each packet once, because one of them exits', async () => {
    const lines = generatePositionLines({ stationCount: 20 })
    const relays = [testBed.launchRelay(), testBed.launchRelay()]

    expect(await Promise.race(relays.map(relay => relay.outcome))).toBe('redundant')

    await waitUntil(isFeedConnected)
    await testBed.storeLines(lines)
    expect(await testBed.fetchRawPackets()).toEqual(lines.toSorted())
    await testBed.waitForCellTotal(20)
  })

  describe('of which one lost the lease during an outage', () => {
    beforeEach(async () => {
      const replacedRelay = await startRelayWithOutage()
      await replacedRelay.startOutage()
      testBed.publishLines(['Q2DEF>APRS:!4830.00N/01115.00E>', MESSAGE])
      await testBed.expireLease()
      await testBed.startRelay()
      await testBed.storeLines(['Q2DEF>APRS:!4830.00N/01130.00E>', 'Q2DEF>APRS::Q1ABC-7  :descending{2'])
      replacedRelay.endOutage()
      await replacedRelay.outcome
    })

    it('keep the newer position', async () => {
      expect(await testBed.fetchStation('Q2DEF')).toMatchObject({ lon: 11.5 })
    })

    it('store the messages that either received, once each', async () => {
      expect(await testBed.fetchDocuments('messages')).toMatchObject([{ text: 'at summit' }, { text: 'descending' }])
    })
  })
})

describe('a lost APRS-IS connection', () => {
  it('is replaced when the socket is half-open', async () => {
    await testBed.startRelay({ intervals: { silenceTimeoutMs: 3000 } })
    await waitUntil(isFeedConnected)
    testBed.server.setMode('silent')
    await waitUntil(async () => !(await isFeedConnected()))

    testBed.server.setMode('normal')
    await waitUntil(isFeedConnected)
    await testBed.storeLines([MESSAGE])

    expect(await testBed.fetchRawPackets()).toEqual([MESSAGE])
  })

  it('is retried with backoff', async () => {
    const { logger } = await testBed.startRelay()

    testBed.server.setMode('refusing')
    testBed.server.dropConnections()

    await waitUntil(() => logger.warn.mock.calls.length >= 2)
    expect(logger.warn.mock.calls.slice(0, 2).map(([, details]) => details.delayMs)).toEqual([2000, 4000])
  })
})

describe('a Firestore outage of a minute', () => {
  let clock

  beforeEach(() => {
    // The connection to the emulator needs real timers.
    clock = FakeTimers.install({ toFake: ['Date'], now: Date.now(), shouldAdvanceTime: true })
  })

  afterEach(() => {
    clock.uninstall()
  })

  it('loses no packet although the lease expires', async () => {
    const lines = generatePositionLines({ stationCount: 30, lineCount: 600 })
    const relay = await startRelayWithOutage()
    await relay.startOutage()
    for (let stepIndex = 0; stepIndex < 6; stepIndex++) {
      testBed.publishLines(lines.slice(100 * stepIndex, 100 * (stepIndex + 1)))
      await relay.waitForRetries(2)
      clock.tick(10 * SECOND_MS)
    }

    relay.endOutage()
    await testBed.waitUntilStored()

    expect(await testBed.fetchRawPackets()).toEqual(lines.toSorted())
    await testBed.waitForCellTotal(30)
  })
})

describe('a Firestore outage', () => {
  it('that overflows the queue drops the oldest positions and keeps the message', async () => {
    const lines = generatePositionLines({ stationCount: 500 })
    const relay = await startRelayWithOutage({ queueCapacity: 20 })
    await relay.startOutage()
    testBed.publishLines([MESSAGE, ...lines])
    // Between retries the event loop reads the socket.
    await relay.waitForRetries(5)

    relay.endOutage()

    await testBed.waitForCellTotal(20)
    expect(await testBed.fetchRawPackets()).toEqual([MESSAGE, ...lines.slice(-20)].sort())
  })

  it('that loses the response to a commit does not apply it twice', async () => {
    await testBed.startRelay({ interceptCommit: createResponseLoss('stations/Q2DEF') })

    await testBed.storeLines([MESSAGE])
    await testBed.waitUntilStored()

    const { docs } = await testBed.firestore.collection('messages').get()
    expect(docs.map(message => message.updateTime.isEqual(message.createTime))).toEqual([true])
  })
})

import { generatePositionLines } from '../support/relay/generatePositionLines'
import { startRelayTestBed } from '../support/relay/relayTestBed'
import { waitUntil } from '../support/waitUntil'

const STATION_COUNT = 40
const PUBLISH_INTERVAL_MS = 20
const POSITIONS_PER_INTERVAL = 3

let testBed

/** Publishes 200 packets/s, a quarter of them messages, until the returned function is called. It returns the lines. */
function startLoad() {
  const positionLines = generatePositionLines({ stationCount: STATION_COUNT, lineCount: 20_000 })
  const publishedLines = []
  function publishLines(positionCount) {
    const lines = [...positionLines.splice(0, positionCount), `Q2DEF>APRS::Q1ABC    :Text ${publishedLines.length}`]
    testBed.publishLines(lines)
    publishedLines.push(...lines)
  }
  publishLines(STATION_COUNT)
  const timer = setInterval(() => publishLines(POSITIONS_PER_INTERVAL), PUBLISH_INTERVAL_MS).unref()
  return function stopLoad() {
    clearInterval(timer)
    return publishedLines
  }
}

async function startSuccessor(options) {
  return testBed.startRelay({ predecessorId: (await testBed.fetchLease()).ownerId, ...options })
}

beforeEach(async () => {
  testBed = await startRelayTestBed()
})

afterEach(() => testBed.stop())

describe('a handover', () => {
  it('stores every packet and message exactly once under load', async () => {
    await testBed.startRelay()
    const stopLoad = startLoad()

    await startSuccessor()
    await startSuccessor()
    const lines = stopLoad()
    await testBed.waitUntilStored()

    expect(await testBed.fetchRawPackets()).toEqual(lines.toSorted())
    expect(await testBed.fetchDocuments('messages')).toHaveLength(lines.filter(line => line.includes(':Text')).length)
    await testBed.waitForCellTotal(STATION_COUNT)
  })

  it('starts when the relay enqueues its successor', async () => {
    const enqueueSuccessor = async predecessorId => testBed.launchRelay({ predecessorId })

    const { outcome } = testBed.launchRelay({ enqueueSuccessor, intervals: { handoverDelayMs: 0 } })

    expect(await outcome).toBe('handedOver')
  })

  it('is attempted again after enqueueing fails', async () => {
    const enqueueSuccessor = jest
      .fn(async predecessorId => testBed.launchRelay({ predecessorId }))
      .mockRejectedValueOnce(new Error('Injected'))

    const { outcome } = testBed.launchRelay({
      enqueueSuccessor,
      intervals: { handoverDelayMs: 0, successorRetryIntervalMs: 500 }
    })

    expect(await outcome).toBe('handedOver')
  })

  it('keeps a position that the predecessor stored after the successor loaded the stations', async () => {
    await testBed.startRelay({ intervals: { handoverOverlapMs: 8000 } })
    await testBed.storeLines(['Q2DEF>APRS:!4830.00N/01115.00E>'])
    const successorStart = startSuccessor()
    await waitUntil(async () => (await testBed.fetchLease()).handover)
    testBed.publishLines(['Q2DEF>APRS:!4830.00N/01130.00E>'])
    await successorStart

    await testBed.storeLines(['Q2DEF>APRS:>Parked'])

    expect(await testBed.fetchStation('Q2DEF')).toMatchObject({ lon: 11.5, statusText: 'Parked' })
  })

  it('does not let a delayed position move a station back', async () => {
    await testBed.startRelay()
    await testBed.storeLines(['Q2DEF>APRS:!4830.00N/01115.00E>', 'Q2DEF>APRS:!4830.00N/01130.00E>'])
    await startSuccessor({ intervals: { duplicateWindowMs: 1 } })

    await testBed.storeLines(['Q2DEF>APRS,Q3DIG*:!4830.00N/01115.00E>'])

    expect(await testBed.fetchStation('Q2DEF')).toMatchObject({ lon: 11.5, path: 'Q3DIG*' })
    expect(await testBed.fetchRawPackets()).toHaveLength(3)
  })
})

import { DAY_MS, HOUR_MS } from '@widepath/domain'
import fc from 'fast-check'

import { importPackets } from '../../functions/src/relay/importPackets'
import { createGrpcError, startRelayTestBed } from '../support/relay/relayTestBed'
import { waitUntil } from '../support/waitUntil'

const POSITION = 'Q2DEF>APRS,TCPIP*:!4830.00N/01115.00E>Driving'

let testBed

beforeEach(async () => {
  testBed = await startRelayTestBed()
})

afterEach(() => testBed.stop())

describe('the APRS-IS login', () => {
  it('is receive-only', async () => {
    await testBed.startRelay()

    expect(testBed.server.getLogins()).toEqual([{ stationId: 'Q0RLY', isVerified: false, filter: '' }])
  })

  it('adds all messages to a regional filter', async () => {
    await testBed.startRelay({ filter: 'r/47/8/200' })

    expect(testBed.server.getLogins()).toMatchObject([{ filter: 'r/47/8/200 t/m' }])
  })
})

describe('a received packet', () => {
  it('is archived for 7 days', async () => {
    await testBed.startRelay()

    await testBed.storeLines([POSITION])

    const [{ receivedAt, expiresAt, ...fields }] = await testBed.fetchDocuments('packets')
    expect(fields).toEqual({ stationId: 'Q2DEF', raw: POSITION, type: 'position', source: 'internet' })
    expect(expiresAt.toMillis() - receivedAt.toMillis()).toBe(7 * DAY_MS)
  })

  it('updates its station without being archived when it contains !x!', async () => {
    await testBed.startRelay()

    await testBed.storeLines([`${POSITION} !x!`])

    expect(await testBed.fetchStation('Q2DEF')).toMatchObject({ lat: 48.5, lon: 11.25 })
    expect(await testBed.fetchRawPackets()).toEqual([])
  })

  it('keeps the position of a station that was silent for over 24 h', async () => {
    await importPackets(testBed.firestore, [{ line: POSITION, receivedAt: Date.now() - 30 * HOUR_MS }])
    await testBed.startRelay()

    await testBed.storeLines(['Q2DEF>APRS:>Back on air'])

    expect(await testBed.fetchStation('Q2DEF')).toMatchObject({ lat: 48.5, statusText: 'Back on air' })
  })
})

describe('messages and acks', () => {
  it('sort in arrival order when they share a batch', async () => {
    const texts = Array.from({ length: 12 }, (_value, index) => `Part ${index}`)
    await testBed.startRelay()

    await testBed.storeLines(texts.map(text => `WXBOT>APRS::Q1ABC-7  :${text}`))

    const { docs } = await testBed.firestore.collection('messages').orderBy('receivedAt').get()
    expect(docs.map(message => message.get('text'))).toEqual(texts)
  })

  it('reach onAcksStored after their commit', async () => {
    const onAcksStored = jest.fn(() => testBed.fetchDocuments('acks'))
    await testBed.startRelay({ onAcksStored })

    testBed.publishLines(['Q2DEF>APRS::Q1ABC-7  :ack18'])

    const storedAcks = await waitUntil(() => onAcksStored.mock.results[0]?.value)
    const expectedAcks = [{ sender: 'Q2DEF', addressee: 'Q1ABC-7', msgNo: '18', isRejection: false }]
    expect(storedAcks).toMatchObject(expectedAcks)
    expect(onAcksStored.mock.calls).toMatchObject([[expectedAcks]])
  })

  it('do not stop the feed when onAcksStored fails', async () => {
    const { logger } = await testBed.startRelay({ onAcksStored: () => Promise.reject(new Error('Injected')) })
    testBed.publishLines(['Q2DEF>APRS::Q1ABC-7  :ack18'])
    await waitUntil(() => logger.error.mock.calls.length > 0)

    await testBed.storeLines([POSITION])

    expect(await testBed.fetchStation('Q2DEF')).toMatchObject({ lat: 48.5 })
  })
})

describe('unusual input', () => {
  it('is stored as type other, beside a valid packet of the same batch', async () => {
    await testBed.startRelay()

    await testBed.storeLines(['no header', 'Q1BAD>APRS:!4830.00N01115.00E#test', POSITION])

    expect(await testBed.fetchDocuments('packets')).toMatchObject([{ type: 'other' }, { type: 'position' }])
    expect(await testBed.fetchStation('Q1BAD')).toMatchObject({ geohashKey: null })
  })

  it('can name an object with an illegal document id', async () => {
    const names = ['A/B', '/', '.', '..', '__x__', '__proto__', 'toString', 'A%002fB']
    await testBed.startRelay()

    await testBed.storeLines(names.map(name => `Q2DEF>APRS:;${name.padEnd(9)}*081200z4830.00N/01115.00E+`))

    const objects = (await testBed.fetchDocuments('stations')).filter(station => station.ownerCallsign === 'Q2DEF')
    expect(objects.map(object => object.id).sort()).toEqual(names.toSorted())
  })

  it('is discarded only beyond 512 bytes', async () => {
    const [longestLine, oversizedLine] = [512, 100_000].map(length => 'Q2DEF>APRS:>'.padEnd(length, 'x'))
    await testBed.startRelay()

    await testBed.storeLines([oversizedLine, longestLine])

    expect(await testBed.fetchRawPackets()).toEqual([longestLine])
  })

  it('is stored when random characters corrupt a payload', async () => {
    const payloads = fc.constantFrom(
      '@081200z4830.00N/01115.00E_200/010g018t-04h00b09985',
      '=/5L!!<*e7>7P[|ss11|',
      '`(_fn"Oj/]Mobile=',
      'T#001,1,2,3,4,5,00000000',
      ':Q2DEF    :EQNS.0,1,0,0,1,0',
      ':Q1ABC-7  :hello{AB}07'
    )
    const corruptions = fc.tuple(payloads, fc.nat(30), fc.constantFrom('\0', '😀', '\ufffd', '1e999', '-', ' ', ','))
    const lines = fc
      .sample(corruptions, { seed: 1, numRuns: 300 })
      .map(
        ([payload, offset, text], index) => `Q${index}A>APRS:${payload.slice(0, offset)}${text}${payload.slice(offset)}`
      )
    await testBed.startRelay()

    await testBed.storeLines(lines)

    expect(await testBed.fetchRawPackets()).toEqual(lines.toSorted())
  })

  it('that Firestore refuses is the only packet lost from its batch', async () => {
    await testBed.startRelay({ interceptCommit: refuseStationQ1BAD })

    await testBed.storeLines(['Q1ABC>APRS:>Before', 'Q1BAD>APRS:>Refused', 'Q2DEF>APRS:>After'])

    expect(await testBed.fetchRawPackets()).toEqual(['Q1ABC>APRS:>Before', 'Q2DEF>APRS:>After'])
  })
})

function refuseStationQ1BAD(commit, writtenPaths) {
  return writtenPaths.includes('stations/Q1BAD') ? Promise.reject(createGrpcError('INVALID_ARGUMENT')) : commit()
}

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { selectPackets } from '.'
import { createTestStore, flushStorage, restartTestStore } from '../../../test/support/createTestStore'
import { buildStatusLine, getPackets, getStatusTexts, openHistory } from '../../../test/support/history/historyFixtures'
import { receiveRfLine, setConnected } from '../../../test/support/map/mapFixtures'

const GATED_LINE = 'Q2DEF-9>APRS,Q3DIG*,qAR,Q3GW-10:>on the summit'
const DIRECT_LINE = 'Q2DEF-9>APRS,WIDE1-1:>on the summit'

const getSources = store => getPackets(store).map(packet => packet.source)

async function restartAndOpenHistory(app) {
  await jest.advanceTimersByTimeAsync(0)
  await flushStorage(app.store)
  const { store } = await restartTestStore(app)
  await openHistory(store)
  return store
}

describe('RF packets in the history', () => {
  it('lists a packet that was heard offline, before the history was opened', async () => {
    const { store, services } = await createTestStore()
    setConnected(services, false)
    receiveRfLine(store, DIRECT_LINE)

    await openHistory(store)

    expect(getPackets(store)).toMatchObject([{ raw: DIRECT_LINE, type: 'status', source: 'rf' }])
  })

  it('lists a packet from both sources once, as RF', async () => {
    const { store, services } = await createTestStore()
    services.stationFeed.receiveLine(GATED_LINE, Date.now() - 2 * SECOND_MS)
    await openHistory(store)

    receiveRfLine(store, DIRECT_LINE)

    expect(getSources(store)).toEqual(['rf'])
  })

  it('lists an identical packet again after the duplicate window', async () => {
    const { store, services } = await createTestStore()
    services.stationFeed.receiveLine(GATED_LINE, Date.now() - MINUTE_MS)
    await openHistory(store)

    receiveRfLine(store, DIRECT_LINE)
    services.stationFeed.receiveLine(GATED_LINE, Date.now() + MINUTE_MS)

    expect(getSources(store)).toEqual(['internet', 'rf', 'internet'])
  })

  it('omits a packet whose sender asks not to be archived', async () => {
    const { store } = await createTestStore()
    await openHistory(store)

    receiveRfLine(store, buildStatusLine('private !x!'))

    expect(getPackets(store)).toEqual([])
  })

  it('lists the packets of an object named __proto__', async () => {
    const { store } = await createTestStore()
    await openHistory(store, '__proto__')

    receiveRfLine(store, 'Q2DEF>APRS:;__proto__*081200z4830.00N/01115.00E+')

    expect(selectPackets(store.getState(), '__proto__')).toHaveLength(1)
  })

  it('restores packets after a restart', async () => {
    const app = await createTestStore()
    receiveRfLine(app.store, DIRECT_LINE)

    const store = await restartAndOpenHistory(app)

    expect(getStatusTexts(store)).toEqual(['on the summit'])
  })

  it('applies the 24 hours of the free plan', async () => {
    const { store } = await createTestStore()
    receiveRfLine(store, DIRECT_LINE)
    jest.setSystemTime(Date.now() + 25 * HOUR_MS)

    await openHistory(store)

    expect(getPackets(store)).toEqual([])
  })

  it('stores only the latest 2,000 packets', async () => {
    const app = await createTestStore()
    for (let index = 0; index < 2080; index++) {
      jest.setSystemTime(Date.now() + 1)
      receiveRfLine(app.store, buildStatusLine(index))
    }

    const store = await restartAndOpenHistory(app)

    const keys = await app.services.storage.getAllKeys()
    expect(keys.filter(key => key.startsWith('rfPackets:'))).toHaveLength(50)
    expect(getStatusTexts(store).at(-1)).toBe('80')
  })
})

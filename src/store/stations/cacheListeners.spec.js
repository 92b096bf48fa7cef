import { DAY_MS, MINUTE_MS } from '@widepath/domain'

import { receiveStations, selectAllStations, selectStationById } from '.'
import { createFakeStorage } from '../../../dev/fakes/device/storage'
import { createTestStore, restartTestStore } from '../../../test/support/createTestStore'
import { buildStation, chooseViewport, REGION_VIEWPORT, waitForBatch } from '../../../test/support/map/mapFixtures'
import { addFollow } from '../follows'

const getStationIds = store => selectAllStations(store.getState()).map(station => station.id)

async function cacheStations(stations, { followedIds = [] } = {}) {
  const app = await createTestStore()
  chooseViewport(app.store, REGION_VIEWPORT)
  followedIds.forEach(stationId => app.store.dispatch(addFollow(stationId)))
  app.store.dispatch(receiveStations(stations.map(buildStation)))
  await jest.advanceTimersByTimeAsync(30_000)
  return app
}

async function restartApp(app) {
  const restartedApp = await restartTestStore(app)
  await waitForBatch()
  return restartedApp
}

describe('the offline cache', () => {
  it('restores stations after a restart', async () => {
    const app = await cacheStations([{ id: 'Q2DEF', comment: 'at home' }])

    const { store } = await restartApp(app)

    expect(selectStationById(store.getState(), 'Q2DEF')).toMatchObject({ lat: 48.5, lon: 11.25, comment: 'at home' })
  })

  it('is saved at once when the app enters the background', async () => {
    const app = await cacheStations([])
    app.store.dispatch(receiveStations([buildStation({ id: 'Q2DEF' })]))

    app.services.appState.setValue(false)
    await jest.advanceTimersByTimeAsync(0)

    const { store } = await restartApp(app)
    expect(getStationIds(store)).toEqual(['Q2DEF'])
  })

  it('keeps an expired station only if it is followed, even without a server document', async () => {
    const lastHeardAt = Date.now() - 30 * DAY_MS
    const stations = ['Q2DEF', 'Q3GHI'].map(id => ({ id, lastHeardAt }))
    const app = await cacheStations(stations, { followedIds: ['Q3GHI'] })

    const { store } = await restartApp(app)

    expect(getStationIds(store)).toEqual(['Q3GHI'])
  })

  it('keeps the RF stations and those nearest to the map when it is full', async () => {
    const nearStations = Array.from({ length: 1999 }, (_value, index) => ({ id: `Q${index}` }))
    const app = await cacheStations([{ id: 'Q2FAR', lat: 50 }, { id: 'Q2RF', lat: 51, source: 'rf' }, ...nearStations])

    const stationIds = getStationIds((await restartApp(app)).store)

    expect(stationIds).toHaveLength(2000)
    expect(stationIds).toContain('Q2RF')
    expect(stationIds).not.toContain('Q2FAR')
  })

  it('keeps every key under 1 MB when each text needs the longest JSON escapes', async () => {
    const text = '\u0001'.repeat(500)
    const telemetryDefinition = { labels: [text], units: [text], projectName: text }
    const fields = { comment: text, statusText: text, telemetryDefinition }
    const { services } = await cacheStations(
      Array.from({ length: 200 }, (_value, index) => ({ id: `Q${index}`, ...fields }))
    )

    const valueLengths = [...services.storage.valueByKey.values()].map(value => value.length)

    expect(Math.max(...valueLengths)).toBeLessThan(1_000_000)
  })

  it('is not overwritten while a slow read is pending', async () => {
    const app = await cacheStations([{ id: 'Q2DEF' }])
    const storage = { ...createFakeStorage(app.services.storage.valueByKey), getAllKeys: () => new Promise(() => {}) }
    const slowApp = await createTestStore({ services: { storage } })

    slowApp.store.dispatch(receiveStations([buildStation({ id: 'Q3GHI' })]))
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS)

    expect(getStationIds((await restartApp(slowApp)).store)).toEqual(['Q2DEF'])
  })

  it('restores followed stations although another record is corrupt', async () => {
    const app = await cacheStations([{ id: 'Q2DEF' }, { id: 'Q3GHI' }], { followedIds: ['Q3GHI'] })
    app.services.storage.valueByKey.set('stations:recent:0', '{"version":1,"da')

    const { store } = await restartApp(app)

    expect(getStationIds(store)).toEqual(['Q3GHI'])
  })
})

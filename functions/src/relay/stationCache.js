import { getAffectedStationIds, mergePacketIntoStations, STATION_EXPIRY_AGE_MS } from '@widepath/domain'

function isExpired(station, now) {
  return station.lastHeardAt === null || now - station.lastHeardAt > STATION_EXPIRY_AGE_MS
}

/** Mirrors the stored stations of the last 24 h, and keeps `cellIndex` equal to them. */
export function createStationCache(database, cellIndex) {
  const stationsById = new Map()

  function removeStation(stationId) {
    stationsById.delete(stationId)
    cellIndex.removeStation(stationId)
  }

  function setStation(station) {
    if (isExpired(station, Date.now())) {
      removeStation(station.id)
      return
    }
    stationsById.set(station.id, station)
    cellIndex.setStation(station)
  }

  async function loadStations(fieldName, sinceAt) {
    for await (const station of database.streamStations(fieldName, sinceAt)) setStation(station)
  }

  /** A station that is not cached can still be stored: it has no position, or no packet in the last 24 h. */
  async function fetchUncachedStations(entries) {
    const stationIds = new Set(entries.flatMap(({ packet }) => getAffectedStationIds(packet)))
    const stations = await database.fetchStations([...stationIds].filter(id => !stationsById.has(id)))
    return new Map(stations.map(station => [station.id, station]))
  }

  /** Returns the final state of each station that `entries` change. The cache changes only through `setStation`. */
  async function mergeEntries(entries) {
    const changedStations = await fetchUncachedStations(entries)
    const getStation = id => changedStations.get(id) ?? stationsById.get(id)
    for (const { packet, receivedAt } of entries) {
      for (const station of mergePacketIntoStations(getStation, packet, { receivedAt, source: 'internet' })) {
        changedStations.set(station.id, station)
      }
    }
    return [...changedStations.values()]
  }

  function removeExpiredStations() {
    const now = Date.now()
    for (const station of stationsById.values()) {
      if (isExpired(station, now)) removeStation(station.id)
    }
  }

  return {
    loadActiveStations: () => loadStations('lastHeardAt', Date.now() - STATION_EXPIRY_AGE_MS),
    loadUpdatedStations: sinceAt => loadStations('updatedAt', sinceAt),
    mergeEntries,
    setStation,
    removeExpiredStations
  }
}

import { parsePacket } from '@widepath/aprs'
import {
  getPacketStationId,
  getSearchKey,
  getStationQueryKeys,
  mergePacketIntoStations,
  STATION_EXPIRY_AGE_MS
} from '@widepath/domain'

import { createCellIndex } from '../../functions/src/relay/cellIndex.js'

const PACKET_ID_LENGTH = 9

function compareNewestFirst(first, second) {
  return second.receivedAt - first.receivedAt || Number(second.id) - Number(first.id)
}

function compareBy(getKey) {
  return (first, second) => (getKey(first) < getKey(second) ? -1 : 1)
}

/** The data behind the fake station feed: what the relay stores, and the queries that the adapter runs. */
export function createStationFeedDatabase() {
  const recordsById = new Map()
  const packetsByStationId = new Map()
  const cellIndex = createCellIndex()
  let packetCount = 0

  function getStation(id) {
    return recordsById.get(id)?.station
  }

  function setStation(station) {
    recordsById.set(station.id, { station, ...getStationQueryKeys(station) })
    cellIndex.setStation(station)
  }

  function archivePacket(packet, reception) {
    const { raw, type } = packet
    const stationId = getPacketStationId(packet)
    const id = String(packetCount++).padStart(PACKET_ID_LENGTH, '0')
    if (!packetsByStationId.has(stationId)) packetsByStationId.set(stationId, [])
    packetsByStationId.get(stationId).push({ id, stationId, raw, type, ...reception })
  }

  function findRecords(isMatch) {
    return [...recordsById.values()].filter(isMatch)
  }

  return {
    setStation,

    storeLine(line, receivedAt) {
      const packet = parsePacket(line)
      if (!packet) return
      const reception = { source: 'internet', receivedAt }
      mergePacketIntoStations(getStation, packet, reception).forEach(setStation)
      if (packet.isArchivable) archivePacket(packet, reception)
    },

    queryStation(id) {
      const station = getStation(id)
      return station && station.lastHeardAt !== null ? [station] : []
    },

    queryRange(geohashPrefix, sinceAt) {
      return findRecords(({ geohashKey }) => geohashKey?.startsWith(geohashPrefix))
        .map(record => record.station)
        .filter(station => station.lastHeardAt >= sinceAt)
    },

    queryPrefix({ prefix, limit }) {
      const searchPrefix = getSearchKey(prefix)
      return findRecords(({ searchKey }) => searchPrefix !== '' && searchKey?.startsWith(searchPrefix))
        .sort(compareBy(record => record.searchKey))
        .slice(0, limit)
        .map(record => record.station)
    },

    queryCallsign(callsign) {
      return findRecords(record => record.callsign === getSearchKey(callsign))
        .map(record => record.station)
        .sort(compareBy(station => station.id))
    },

    queryCells(tileKey) {
      const expiredRecords = findRecords(({ station }) => Date.now() - station.lastHeardAt > STATION_EXPIRY_AGE_MS)
      for (const { station } of expiredRecords) cellIndex.removeStation(station.id)
      return cellIndex.getCells(tileKey)
    },

    queryPackets({ stationId, sinceAt, before, limit, type }) {
      return (packetsByStationId.get(stationId) ?? [])
        .filter(packet => packet.receivedAt >= sinceAt && (!type || packet.type === type))
        .filter(packet => !before || compareNewestFirst(before, packet) < 0)
        .sort(compareNewestFirst)
        .slice(0, limit)
    }
  }
}

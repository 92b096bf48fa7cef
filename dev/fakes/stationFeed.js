import { createStation, HEARTBEAT_INTERVAL_MS, MINUTE_MS } from '@widepath/domain'

import { createStationFeedDatabase } from './stationFeedDatabase.js'
import { createSubscriptionRegistry } from './stationFeedSubscriptions.js'

const DEFAULT_RELAY_DOWNTIME_MS = 10 * MINUTE_MS

function buildStationChange(stations, previousStations = []) {
  const unchangedStations = new Set(previousStations)
  const ids = new Set(stations.map(station => station.id))
  return {
    stations: stations.filter(station => !unchangedStations.has(station)),
    removedIds: previousStations.map(station => station.id).filter(id => !ids.has(id))
  }
}

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index])
}

function hasSameContent(first, second) {
  return JSON.stringify(first) === JSON.stringify(second)
}

/**
 * In-memory `stationFeed` service. A subscription's first result arrives in a microtask; the controls notify
 * listeners synchronously. Unlike the relay, it stores a repeated line again.
 */
export function createFakeStationFeed() {
  const database = createStationFeedDatabase()
  const { subscribe, fetchResult, notifyListeners, ...connectionControls } = createSubscriptionRegistry()
  let relayStoppedAt = null
  let isFeedConnected = true

  function subscribeToStations(runQuery, listener) {
    return subscribe({ runQuery, isEqual: hasSameItems, buildChange: buildStationChange }, listener)
  }

  function subscribeToHeartbeat(listener) {
    const timer = setInterval(notifyListeners, HEARTBEAT_INTERVAL_MS)
    // In Node, a subscription that a test leaves open must not keep the process alive.
    timer.unref?.()
    const unsubscribe = subscribe(
      {
        runQuery: () => [{ updatedAt: relayStoppedAt ?? Date.now(), isFeedConnected }],
        isEqual: hasSameContent,
        buildChange: ([heartbeat], _previousResult, isLiveUpdate) => ({
          updatedAt: heartbeat?.updatedAt ?? null,
          isFeedConnected: heartbeat?.isFeedConnected ?? false,
          isInitial: !isLiveUpdate || relayStoppedAt !== null
        })
      },
      listener
    )
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }

  const service = {
    subscribeToRange: (geohashPrefix, { sinceAt }, listener) =>
      subscribeToStations(() => database.queryRange(geohashPrefix, sinceAt), listener),
    subscribeToStation: (id, listener) => subscribeToStations(() => database.queryStation(id), listener),
    subscribeToCells: (queryKey, listener) =>
      subscribe(
        { runQuery: () => database.queryCells(queryKey), isEqual: hasSameContent, buildChange: cells => ({ cells }) },
        listener
      ),
    subscribeToPackets: (filter, listener) =>
      subscribe(
        { runQuery: () => database.queryPackets(filter), isEqual: hasSameItems, buildChange: packets => ({ packets }) },
        listener
      ),
    subscribeToHeartbeat,
    fetchPackets: filter => fetchResult(() => database.queryPackets(filter)),
    searchStations: filter => fetchResult(() => database.queryPrefix(filter)),
    fetchStationsByCallsign: callsign => fetchResult(() => database.queryCallsign(callsign))
  }

  function receiveLines(lines, receivedAt = Date.now()) {
    for (const line of lines) database.storeLine(line, receivedAt)
    notifyListeners()
  }

  return {
    ...service,
    ...connectionControls,
    receiveLines,
    receiveLine: (line, receivedAt) => receiveLines([line], receivedAt),

    /** Stores stations without packets. Each needs an `id`; its other fields are optional. */
    setStations(stations) {
      for (const fields of stations) {
        database.setStation({ ...createStation(fields.id), lastHeardAt: Date.now(), source: 'internet', ...fields })
      }
      notifyListeners()
    },

    /** Freezes the heartbeat at `stoppedAt`. */
    stopRelay(stoppedAt = Date.now() - DEFAULT_RELAY_DOWNTIME_MS) {
      relayStoppedAt = stoppedAt
      notifyListeners()
    },

    startRelay() {
      relayStoppedAt = null
      notifyListeners()
    },

    /** Sets whether the running relay is logged in to APRS-IS. */
    setFeedConnected(isConnected) {
      isFeedConnected = isConnected
      notifyListeners()
    }
  }
}

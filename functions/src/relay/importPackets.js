import * as logger from 'firebase-functions/logger'

import { createPipeline } from './pipeline.js'
import { createRelayDatabase } from './relayDatabase.js'
import { RELAY_INTERVALS } from './relayIntervals.js'

/** Stores `receivedLines` (`{ line, receivedAt }`, oldest first) as the relay would have. No relay may be running. */
export async function importPackets(firestore, receivedLines) {
  const database = createRelayDatabase(firestore, { retryDelayMs: RELAY_INTERVALS.databaseRetryDelayMs, logger })
  const { intake, stationCache, packetWriter, tileWriter } = createPipeline({
    database,
    commitWrites: database.commitWrites,
    onAcksStored: () => {},
    logger,
    intervals: { ...RELAY_INTERVALS, tileWriteIntervalMs: 0 },
    queueCapacity: Infinity
  })
  await stationCache.loadActiveStations()
  await tileWriter.loadStoredTiles()

  for (const { line, receivedAt } of receivedLines) intake.receiveLine(line, receivedAt)
  await packetWriter.storeAllPackets()
  while (tileWriter.hasPendingTiles()) await tileWriter.storeDueTiles()
}

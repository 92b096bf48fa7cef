import { createCellIndex } from './cellIndex.js'
import { createPacketIntake } from './packetIntake.js'
import { createPacketWriter } from './packetWriter.js'
import { createStationCache } from './stationCache.js'
import { createTileWriter } from './tileWriter.js'

// 150 s at the network's design rate of 200 packets/s.
const DEFAULT_QUEUE_CAPACITY = 30_000

/** Connects the stages between a received line and its documents. `commitWrites(writes)` commits one batch. */
export function createPipeline({
  database,
  commitWrites,
  onAcksStored,
  logger,
  intervals: { duplicateWindowMs, tileWriteIntervalMs },
  queueCapacity = DEFAULT_QUEUE_CAPACITY
}) {
  const intake = createPacketIntake({ queueCapacity, duplicateWindowMs, logger })
  const cellIndex = createCellIndex()
  const stationCache = createStationCache(database, cellIndex)
  const packetWriter = createPacketWriter({ intake, stationCache, database, commitWrites, onAcksStored, logger })
  const tileWriter = createTileWriter({ database, cellIndex, commitWrites, tileWriteIntervalMs })
  return { intake, stationCache, packetWriter, tileWriter }
}

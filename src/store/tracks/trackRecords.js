// A track is stored as `track:<id>:summary` and the chunks `track:<id>:0`, `track:<id>:1`…

const CHUNK_POINT_COUNT = 200
const KEY_PREFIX = 'track:'
const SUMMARY_SUFFIX = 'summary'

const getKey = (trackId, suffix) => `${KEY_PREFIX}${trackId}:${suffix}`

function roundValue(value, fractionDigitCount) {
  const factor = 10 ** fractionDigitCount
  return value === null ? null : Math.round(value * factor) / factor
}

/** Returns the row that stands for `point` in a chunk. Six decimals of a degree are 11 cm. */
export function encodeRow({ fixedAt, lat, lon, altitudeM, speedKmh, distanceM, segmentIndex }) {
  return [
    fixedAt,
    roundValue(lat, 6),
    roundValue(lon, 6),
    roundValue(altitudeM, 1),
    roundValue(speedKmh, 1),
    roundValue(distanceM, 0),
    segmentIndex
  ]
}

function decodeRow([fixedAt, lat, lon, altitudeM, speedKmh, distanceM, segmentIndex]) {
  return { fixedAt, lat, lon, altitudeM, speedKmh, distanceM, segmentIndex }
}

export const isChunkFull = ({ rows }) => rows.length >= CHUNK_POINT_COUNT

export function writeSummary(storage, track) {
  return storage.writeRecord(getKey(track.id, SUMMARY_SUFFIX), track)
}

/** Writes a recording's open chunk and its summary. Writes run in order, so the promise covers both. */
export function writeRecording(storage, { track, openChunk }) {
  if (openChunk.rows.length > 0) storage.writeRecord(getKey(track.id, openChunk.index), openChunk.rows)
  return writeSummary(storage, track)
}

/** Resolves with null if the summary is absent, and with undefined if it is unreadable. */
export function readSummary(storage, trackId) {
  return storage.readRecord(getKey(trackId, SUMMARY_SUFFIX))
}

/** Resolves with a Map from the id of each stored track to its highest chunk index plus one. */
export async function listChunkCounts(storage) {
  const chunkCountById = new Map()
  for (const key of await storage.listKeys(KEY_PREFIX)) {
    const [, trackId, suffix] = key.split(':')
    const chunkCount = suffix === SUMMARY_SUFFIX ? 0 : Number(suffix) + 1
    chunkCountById.set(trackId, Math.max(chunkCount, chunkCountById.get(trackId) ?? 0))
  }
  return chunkCountById
}

/**
 * Awaits `onPoints(points)` for each readable chunk of a track in order, so that only one chunk is in memory and other
 * tasks run between two. Resolves with the number of points read.
 */
export async function readPoints(storage, { id, chunkCount }, onPoints) {
  let pointCount = 0
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const rows = await storage.readRecord(getKey(id, chunkIndex))
    if (!rows) continue
    pointCount += rows.length
    await onPoints(rows.map(decodeRow))
  }
  return pointCount
}

// The summary is removed last: chunks without one would be restored as a track.
export function removeTrackRecords(storage, { id, chunkCount }) {
  const chunkKeys = Array.from({ length: chunkCount }, (_, chunkIndex) => getKey(id, chunkIndex))
  return Promise.all([...chunkKeys, getKey(id, SUMMARY_SUFFIX)].map(key => storage.removeItem(key)))
}

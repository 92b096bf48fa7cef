import { createRecording, finishRecording, openNextChunk, summarizePoints, updateTrack } from './recording'
import { readPoints } from './trackRecords'
import { splitSegments } from '../../tools/trackOutline'

async function summarizeChunks(storage, track) {
  let recording = createRecording(track)
  await readPoints(storage, track, points => {
    recording = summarizePoints(recording, points)
  })
  return recording
}

/** Resolves with the paused recording of an unfinished `track`. It continues in a new chunk and overwrites none. */
export async function replayRecording(storage, track) {
  const recording = await summarizeChunks(storage, track)
  // The chunks are ahead after a kill between two writes, and the summary is ahead if a chunk is unreadable.
  const areChunksAhead = recording.track.statistics.pointCount > track.statistics.pointCount
  const { statistics } = areChunksAhead ? recording.track : track
  return openNextChunk(updateTrack(recording, { ...track, statistics, state: 'paused' }))
}

/** Resolves with a finished track computed from its chunks alone, or with null if none is readable. */
export async function rebuildTrack(storage, { id, name, chunkCount }) {
  const recording = await summarizeChunks(storage, { id, name, chunkCount })
  const { points } = recording.outline
  if (points.length === 0) return null

  const durationMs = splitSegments(points).reduce(
    (sum, segment) => sum + segment.at(-1).fixedAt - segment[0].fixedAt,
    0
  )
  const times = { startedAt: points[0].fixedAt, lastActiveAt: points.at(-1).fixedAt, durationMs }
  return finishRecording(updateTrack(recording, { ...times, chunkCount })).track
}

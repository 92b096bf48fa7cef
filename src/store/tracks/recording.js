// Pure transitions of a recording. Its size is bounded, so the cost of a fix does not depend on the track's length.
import { SECOND_MS } from '@widepath/domain'

import { encodeRow } from './trackRecords'
import { getDistanceM } from '../../tools/geodesy'
import { hasMoved, isAccurateFix, isPlausibleStep } from '../../tools/trackFilter'
import { createOutline, extendOutline } from '../../tools/trackOutline'
import { EMPTY_STATISTICS, extendStatistics } from '../../tools/trackStatistics'
import { buildThumbnailPath } from '../../tools/trackThumbnail'

const MAX_LIVE_POINT_COUNT = 1000
// A new location watch first delivers the last known position, which can be from before a pause.
const CACHED_FIX_WINDOW_MS = 5 * SECOND_MS

// `previousFix` is the segment's latest usable fix, and `recordedFix` the latest one that became a point.
const createSegment = startedAt => ({ startedAt, previousFix: null, recordedFix: null })

export function createRecording({ id, name, startedAt }) {
  return {
    track: {
      id,
      name,
      state: 'recording',
      startedAt,
      endedAt: null,
      // `durationMs` is the recording time up to `lastActiveAt`.
      durationMs: 0,
      lastActiveAt: startedAt,
      segmentIndex: 0,
      chunkCount: 0,
      statistics: EMPTY_STATISTICS,
      thumbnailPath: null
    },
    segment: createSegment(startedAt),
    openChunk: { index: 0, rows: [] },
    outline: createOutline(MAX_LIVE_POINT_COUNT),
    interruptedAt: null
  }
}

export function updateTrack(recording, changes) {
  return { ...recording, track: { ...recording.track, ...changes } }
}

/** Adds `points` to the statistics and the outline. */
export function summarizePoints(recording, points) {
  const statistics = extendStatistics(recording.track.statistics, points)
  return { ...updateTrack(recording, { statistics }), outline: extendOutline(recording.outline, points) }
}

function isUsableFix({ startedAt, previousFix }, fix, now) {
  if (!isAccurateFix(fix)) return false
  if (previousFix) return isPlausibleStep(previousFix, fix)
  // After the window the timestamp is not checked, because the GPS clock can be behind the phone's.
  return fix.fixedAt >= startedAt || Math.abs(now - startedAt) > CACHED_FIX_WINDOW_MS
}

function appendPoint(recording, fix) {
  const { track, segment, openChunk } = recording
  const stepM = segment.recordedFix ? getDistanceM(segment.recordedFix, fix) : 0
  const point = { ...fix, distanceM: track.statistics.distanceM + stepM, segmentIndex: track.segmentIndex }
  return {
    ...summarizePoints(updateTrack(recording, { chunkCount: openChunk.index + 1 }), [point]),
    segment: { ...segment, previousFix: fix, recordedFix: fix },
    openChunk: { index: openChunk.index, rows: openChunk.rows.concat([encodeRow(point)]) }
  }
}

export function applyFix(recording, fix, now) {
  const { segment } = recording
  if (!isUsableFix(segment, fix, now)) return recording
  if (!segment.recordedFix || hasMoved(segment.recordedFix, fix)) return appendPoint(recording, fix)
  return { ...recording, segment: { ...segment, previousFix: fix } }
}

export function openNextChunk(recording) {
  return { ...recording, openChunk: { index: recording.track.chunkCount, rows: [] } }
}

export function getRecordingDurationMs({ state, durationMs, lastActiveAt }, now) {
  return state === 'recording' ? durationMs + Math.max(now - lastActiveAt, 0) : durationMs
}

export function advanceDuration(recording, now) {
  if (recording.track.state !== 'recording') return recording
  return updateTrack(recording, { durationMs: getRecordingDurationMs(recording.track, now), lastActiveAt: now })
}

/** Continues in a new segment, so that neither the distance nor the time since the previous one counts. */
export function startSegment(recording, now) {
  return {
    ...updateTrack(recording, {
      state: 'recording',
      lastActiveAt: now,
      segmentIndex: recording.track.segmentIndex + 1
    }),
    segment: createSegment(now)
  }
}

export function finishRecording(recording) {
  const { track, outline } = recording
  const thumbnailPath = buildThumbnailPath(outline.points)
  return updateTrack(recording, { state: 'done', endedAt: track.lastActiveAt, thumbnailPath })
}

import { createGuardedStorage } from '../../../src/store/persistence'
import {
  advanceDuration,
  applyFix,
  createRecording,
  finishRecording,
  openNextChunk
} from '../../../src/store/tracks/recording'
import { isChunkFull, writeRecording } from '../../../src/store/tracks/trackRecords'

/**
 * Writes the records of a track made of `fixes` to `fakeStorage`, as an earlier run of the app would have.
 * Unless `isFinished`, that run was killed at the last fix.
 */
export async function storeTrack(fakeStorage, { id, name, fixes, isFinished = true }) {
  const storage = createGuardedStorage(fakeStorage, { onWriteResult: () => {} })
  let recording = createRecording({ id, name, startedAt: fixes[0].fixedAt })
  for (const fix of fixes) {
    recording = advanceDuration(applyFix(recording, fix, fix.fixedAt), fix.fixedAt)
    if (!isChunkFull(recording.openChunk)) continue
    await writeRecording(storage, recording)
    recording = openNextChunk(recording)
  }
  await writeRecording(storage, isFinished ? finishRecording(recording) : recording)
}

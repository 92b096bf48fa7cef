import { buildGpxFileName, createGpxEncoder, GPX_MIME_TYPE } from '../../../tools/gpx'
import { readPoints } from '../trackRecords'
import { selectTrackById } from '../tracksSlice'

async function writeGpxFile(track, { storage, files }) {
  const { encodeHeader, encodePoints, encodeFooter } = createGpxEncoder(track)
  const path = await files.createExportFile(buildGpxFileName(track))
  await files.appendText(path, encodeHeader())
  const pointCount = await readPoints(storage, track, points => files.appendText(path, encodePoints(points)))
  await files.appendText(path, encodeFooter())
  return { path, pointCount }
}

/**
 * Writes a saved track to a GPX file and opens the share sheet. Resolves with 'exported', with 'incomplete' if the
 * shared file lacks unreadable points, or with the failure: 'empty', 'unreadable', 'writeFailed' or 'shareFailed'.
 */
export const exportTrack = trackId => async (_dispatch, getState, services) => {
  const track = selectTrackById(getState(), trackId)
  if (track.statistics.pointCount === 0) return 'empty'

  const file = await writeGpxFile(track, services).catch(() => null)
  if (!file) return 'writeFailed'
  if (file.pointCount === 0) return 'unreadable'

  try {
    await services.files.shareFile({ path: file.path, mimeType: GPX_MIME_TYPE })
  } catch {
    return 'shareFailed'
  }
  return file.pointCount < track.statistics.pointCount ? 'incomplete' : 'exported'
}

import { createOutline, extendOutline } from '../../../tools/trackOutline'
import { reportError } from '../../runtime'
import { readPoints, removeTrackRecords, writeSummary } from '../trackRecords'
import { removeSavedTrack, selectTrackById, setSavedTrack } from '../tracksSlice'

const MAX_DRAWN_POINT_COUNT = 5000

export const saveTrack =
  track =>
  (dispatch, _getState, { storage }) => {
    dispatch(setSavedTrack(track))
    return writeSummary(storage, track)
  }

export const renameTrack = (trackId, name) => (dispatch, getState) =>
  dispatch(saveTrack({ ...selectTrackById(getState(), trackId), name }))

/** Removes a saved track's records, and the exported files, which hold its positions too. */
export const deleteTrack =
  trackId =>
  async (dispatch, getState, { storage, files }) => {
    const track = selectTrackById(getState(), trackId)
    if (!track) return
    dispatch(removeSavedTrack(trackId))
    await removeTrackRecords(storage, track)
    await files.removeExportFiles().catch(error => dispatch(reportError(error)))
  }

/** Resolves with `{ points, isComplete }`: the points to draw of a saved track, and whether all of it was readable. */
export const loadTrackOutline =
  trackId =>
  async (_dispatch, getState, { storage }) => {
    const track = selectTrackById(getState(), trackId)
    let outline = createOutline(MAX_DRAWN_POINT_COUNT)
    const pointCount = await readPoints(storage, track, points => {
      outline = extendOutline(outline, points)
    })
    return { points: outline.points, isComplete: pointCount >= track.statistics.pointCount }
  }

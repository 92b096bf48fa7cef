import { panCamera } from '../../../tools/mapCamera'
import { overrideCarCamera } from '../carSlice'
import { selectCarCamera } from '../selectCarCamera'

const MIN_ZOOM = 1
const MAX_ZOOM = 18

/** `translation` is the `{ x, y }` by which the map's content moves, in points. */
export const panCarMap = translation => (dispatch, getState) =>
  dispatch(overrideCarCamera(panCamera(selectCarCamera(getState()), translation)))

/** A `scale` of 2 zooms in by one level. */
export const zoomCarMap = scale => (dispatch, getState) => {
  // Android Auto reports -1 for an unknown scale, and a fast pinch on CarPlay gives a negative one.
  if (scale <= 0) return
  const zoom = selectCarCamera(getState()).zoom + Math.log2(scale)
  dispatch(overrideCarCamera({ zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM) }))
}

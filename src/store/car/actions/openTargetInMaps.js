import { buildDirectionsUrl } from '../../../tools/directionsUrl'
import { selectTarget } from '../carSelectors'
import { showCarAlert } from '../carSlice'

/** Passes the target's latest position to the car's maps app, which cannot follow it afterwards. */
export const openTargetInMaps =
  () =>
  async (dispatch, getState, { car }) => {
    const target = selectTarget(getState())
    if (!target) return
    try {
      await car.openUrl(buildDirectionsUrl(target, car.getPlatform()))
    } catch {
      dispatch(showCarAlert({ kind: 'mapsFailed' }))
    }
  }

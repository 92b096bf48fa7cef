import { dismissNotice, selectNotice, showNotice } from '../../notices'
import { openPaywall, selectPlanLimits } from '../../premium'
import { addFollow, removeFollow, selectFollowedIds, selectIsFollowed } from '../followsSlice'

// An undo ignores the limit, so that a former subscriber can restore an extra follow. It ends with the next follow.
const dismissUndoNotice = () => (dispatch, getState) => {
  const notice = selectNotice(getState())
  if (addFollow.match(notice?.button?.action)) dispatch(dismissNotice(notice.id))
}

const followStation = stationId => (dispatch, getState) => {
  dispatch(dismissUndoNotice())
  const state = getState()
  const isAtLimit = selectFollowedIds(state).length >= selectPlanLimits(state).maxFollowCount
  const action = addFollow(stationId)
  dispatch(isAtLimit ? openPaywall({ reason: 'followLimit', pendingAction: action }) : action)
}

const unfollowStation = stationId => dispatch => {
  dispatch(removeFollow(stationId))
  dispatch(
    showNotice({
      messageKey: 'map.unfollowed',
      values: { stationId },
      button: { labelKey: 'common.undo', action: addFollow(stationId) }
    })
  )
}

/** Follows or unfollows a station. At the plan's limit it opens the Paywall, and follows after a purchase. */
export const toggleFollow = stationId => (dispatch, getState) =>
  dispatch(selectIsFollowed(getState(), stationId) ? unfollowStation(stationId) : followStation(stationId))

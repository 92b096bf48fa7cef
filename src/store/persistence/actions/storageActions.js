import { showNotice } from '../../notices'
import { selectHasWriteFailure, setHasReadFailure, setHasWriteFailure } from '../persistenceSlice'

export const reportWriteResult =
  ({ hasFailed }) =>
  (dispatch, getState) => {
    if (hasFailed === selectHasWriteFailure(getState())) return
    dispatch(setHasWriteFailure(hasFailed))
    dispatch(showNotice({ messageKey: hasFailed ? 'storage.writeFailed' : 'storage.writeRecovered' }))
  }

export const discardUnreadableData =
  () =>
  (dispatch, _getState, { storage }) => {
    dispatch(setHasReadFailure(false))
    return storage.discardUnreadableKeys()
  }

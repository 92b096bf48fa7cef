import { MINUTE_MS } from '@widepath/domain'

import { checkPermissions } from '../../permissions'
import { setIsCarConnected } from '../../runtime'
import { endCarSession, finishCarPermissionCheck, selectDisconnectedAt, stopGuidance } from '../carSlice'

// Guidance resumes after a loose cable or a fuel stop, but not on the next day's drive.
const GUIDANCE_RESUME_TIMEOUT_MS = 30 * MINUTE_MS

export const connectCar = () => async (dispatch, getState) => {
  if (Date.now() - selectDisconnectedAt(getState()) > GUIDANCE_RESUME_TIMEOUT_MS) dispatch(stopGuidance())
  dispatch(setIsCarConnected(true))
  await dispatch(checkPermissions())
  dispatch(finishCarPermissionCheck())
}

export const disconnectCar = () => dispatch => {
  dispatch(setIsCarConnected(false))
  dispatch(endCarSession(Date.now()))
}

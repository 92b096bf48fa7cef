import { addListener } from '@reduxjs/toolkit'
import { SECOND_MS } from '@widepath/domain'

import { isPreferredFix, isTransmittableFix } from '../../../tools/beaconPosition'
import { selectFix } from '../../location'
import { selectProfile } from '../../profile'
import { finishFixRequest, selectIsWaitingForFix, startFixRequest } from '../beaconSlice'

const FIX_TIMEOUT_MS = 30 * SECOND_MS

export const acceptPreferredFix = () => (dispatch, getState) => {
  const fix = selectFix(getState())
  const { ambiguityDigitCount } = selectProfile(getState())
  if (selectIsWaitingForFix(getState()) && isPreferredFix(fix, Date.now(), ambiguityDigitCount)) {
    dispatch(finishFixRequest({ fix, hasTimedOut: false }))
  }
}

/** Falls back to an inaccurate fix, which is transmitted with a matching ambiguity. */
export const expireFixRequest = () => (dispatch, getState) => {
  const latestFix = selectFix(getState())
  const fix = isTransmittableFix(latestFix, Date.now()) ? latestFix : null
  dispatch(finishFixRequest({ fix, hasTimedOut: fix === null }))
}

export const cancelFixRequest = () => finishFixRequest({ fix: null, hasTimedOut: false })

/** Runs the GPS and resolves with a fix, or with null after FIX_TIMEOUT_MS. Concurrent callers share one request. */
export const waitForFix = () => dispatch =>
  new Promise(resolve => {
    function handleFinish({ payload }, { unsubscribe }) {
      unsubscribe()
      resolve(payload.fix)
    }

    dispatch(addListener({ actionCreator: finishFixRequest, effect: handleFinish }))
    dispatch(startFixRequest(Date.now() + FIX_TIMEOUT_MS))
    dispatch(acceptPreferredFix())
  })

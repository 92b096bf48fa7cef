import { nanoid } from '@reduxjs/toolkit'
import { QUEUE_LIFETIME_MS } from '@widepath/domain'

import { buildBeaconContent } from '../../../tools/beaconPosition'
import { cancelOutboxItem, enqueueBeacon, selectOutboxStatus } from '../../outbox'
import { selectProfile } from '../../profile'
import {
  clampBeaconTimes,
  recordFailedBeacon,
  recordQueuedBeacon,
  recordSentBeacon,
  selectGapEndAt,
  selectLastBeacon,
  selectPeriod,
  setPeriod
} from '../beaconSlice'

const getGapEndAt = timing => Date.now() + timing.minBeaconGapMs

// Until its outcome is known, a queued beacon can be transmitted at any time of its lifetime.
const getMaxGapEndAt = timing => getGapEndAt(timing) + QUEUE_LIFETIME_MS.beacon

const failLastBeacon =
  failureReason =>
  (dispatch, _getState, { timing }) =>
    dispatch(recordFailedBeacon({ failureReason, gapEndAt: getGapEndAt(timing) }))

export const startPeriod = fix => setPeriod({ startedAt: Date.now(), courseDeg: fix.courseDeg })

/** Returns `{ isQueued, reason }`. */
export const queueBeacon =
  fix =>
  (dispatch, getState, { timing }) => {
    const id = nanoid()
    const profile = selectProfile(getState())
    const content = buildBeaconContent(fix, profile)
    const isApproximate = content.ambiguityDigitCount > profile.ambiguityDigitCount

    dispatch(recordQueuedBeacon({ id, isApproximate, gapEndAt: getMaxGapEndAt(timing) }))
    dispatch(startPeriod(fix))
    const result = dispatch(enqueueBeacon({ id, fixedAt: Math.min(fix.fixedAt, Date.now()), ...content }))
    if (!result.isQueued) dispatch(failLastBeacon(result.reason))
    return result
  }

export const applyOutboxReport =
  ({ id, status, failureReason, via, repeatedBy }) =>
  (dispatch, getState, { timing }) => {
    if (id !== selectLastBeacon(getState())?.id) return
    if (status === 'failed') dispatch(failLastBeacon(failureReason))
    if (status === 'sent') {
      dispatch(recordSentBeacon({ sentAt: Date.now(), gapEndAt: getGapEndAt(timing), via, repeatedBy }))
    }
  }

/** Stops the last beacon on every path on which it still waits. */
export const cancelLastBeacon = () => (dispatch, getState) => {
  const lastBeacon = selectLastBeacon(getState())
  if (!lastBeacon) return
  dispatch(cancelOutboxItem(lastBeacon.id))
  dispatch(failLastBeacon('transmitDisabled'))
}

/** The queue is persisted under another key, so a killed app can have stored the beacon without its queue item. */
export const failOrphanedBeacon = () => (dispatch, getState) => {
  const lastBeacon = selectLastBeacon(getState())
  if (lastBeacon && !selectOutboxStatus(getState(), lastBeacon.id)) dispatch(failLastBeacon('statusUnknown'))
}

/** After the phone's clock is set back, the stored times would suppress beacons until it reaches them again. */
export const correctForClockChange =
  () =>
  (dispatch, getState, { timing }) => {
    const now = Date.now()
    const maxGapEndAt = getMaxGapEndAt(timing)
    const hasFutureTime = selectGapEndAt(getState()) > maxGapEndAt || selectPeriod(getState())?.startedAt > now
    if (hasFutureTime) dispatch(clampBeaconTimes({ now, maxGapEndAt }))
  }

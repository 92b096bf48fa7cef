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

    const fixedAt = Math.min(fix.fixedAt, Date.now())
    const staleAt = fixedAt + QUEUE_LIFETIME_MS.beacon
    dispatch(recordQueuedBeacon({ id, isApproximate, staleAt, gapEndAt: getMaxGapEndAt(timing) }))
    dispatch(startPeriod(fix))
    const result = dispatch(enqueueBeacon({ id, fixedAt, ...content }))
    if (!result.isQueued) dispatch(failLastBeacon(result.reason))
    return result
  }

export const applyOutboxReport =
  ({ id, status, failureReason, via, repeatedBy }) =>
  (dispatch, getState, { timing }) => {
    const lastBeacon = selectLastBeacon(getState())
    if (id !== lastBeacon?.id) return
    if (status === 'failed') dispatch(failLastBeacon(failureReason))
    if (status === 'sent') {
      // An app that was suspended or offline receives this report long after the transmission.
      const sentAt = Math.min(Date.now(), lastBeacon.staleAt)
      dispatch(recordSentBeacon({ sentAt, gapEndAt: getGapEndAt(timing), via, repeatedBy }))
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
export const correctClockRollback =
  () =>
  (dispatch, getState, { timing }) => {
    const now = Date.now()
    const maxGapEndAt = getMaxGapEndAt(timing)
    const hasFutureTime = selectGapEndAt(getState()) > maxGapEndAt || selectPeriod(getState())?.startedAt > now
    if (hasFutureTime) dispatch(clampBeaconTimes({ now, maxGapEndAt }))
  }

import { nanoid } from '@reduxjs/toolkit'
import { getBackoffDelayMs, HOUR_MS } from '@widepath/domain'

import { collectPrivateTexts } from '../collectPrivateTexts'
import {
  enqueueCrashReport,
  finishUpload,
  postponeUpload,
  selectQueuedCrashReports,
  selectUploadFailureCount,
  startUpload
} from '../crashReportsSlice'
import { describeError } from '../describeError'
import { scrubStack } from '../scrubbing'

/** Queues a scrubbed report, and resolves once it and all other pending state are in storage. */
export const recordCrash =
  ({ error, origin, isFatal = false, componentStack }) =>
  (dispatch, getState, { device, flushStorage }) => {
    dispatch(
      enqueueCrashReport({
        id: nanoid(),
        origin,
        isFatal,
        occurredAt: Date.now(),
        ...describeError(error, collectPrivateTexts(getState())),
        componentStack: scrubStack(componentStack ?? ''),
        platform: device.platform,
        appVersion: device.getAppVersion(),
        osVersion: device.getOsVersion(),
        deviceModel: device.getModel()
      })
    )
    return flushStorage()
  }

export const uploadOldestCrashReport =
  () =>
  async (dispatch, getState, { crashReporter }) => {
    const [report] = selectQueuedCrashReports(getState())
    dispatch(startUpload())
    try {
      await crashReporter.sendReport(report)
      dispatch(finishUpload(report.id))
    } catch ({ code }) {
      const delayMs = code === 'rateLimited' ? HOUR_MS : getBackoffDelayMs(selectUploadFailureCount(getState()))
      dispatch(code === 'invalidReport' ? finishUpload(report.id) : postponeUpload(Date.now() + delayMs))
    }
  }

import { createSlice } from '@reduxjs/toolkit'

const MAX_QUEUE_LENGTH = 20
const MAX_REPORT_COUNT_PER_LAUNCH = 20

const getErrorSignature = ({ name, message, stack, isFatal }) => [name, message, stack, isFatal].join('\n')

export const crashReportsSlice = createSlice({
  name: 'crashReports',
  initialState: { queue: [], reportedSignatures: [], isUploading: false, failureCount: 0, nextUploadAt: 0 },
  reducers: {
    /** Queues a report, unless the same error has been reported since launch. A full queue drops its oldest report. */
    enqueueCrashReport(state, { payload: report }) {
      const signature = getErrorSignature(report)
      const isOverLimit = !report.isFatal && state.reportedSignatures.length >= MAX_REPORT_COUNT_PER_LAUNCH
      if (isOverLimit || state.reportedSignatures.includes(signature)) return

      state.reportedSignatures.push(signature)
      state.queue = [...state.queue, report].slice(-MAX_QUEUE_LENGTH)
    },
    startUpload(state) {
      state.isUploading = true
    },
    finishUpload(state, { payload: reportId }) {
      state.queue = state.queue.filter(report => report.id !== reportId)
      state.isUploading = false
      state.failureCount = 0
      state.nextUploadAt = 0
    },
    postponeUpload(state, { payload: nextUploadAt }) {
      state.isUploading = false
      state.failureCount += 1
      state.nextUploadAt = nextUploadAt
    }
  }
})

export const { enqueueCrashReport, startUpload, finishUpload, postponeUpload } = crashReportsSlice.actions

export const selectQueuedCrashReports = state => state.crashReports.queue
export const selectUploadFailureCount = state => state.crashReports.failureCount

export function selectNextUploadAt({ crashReports: { queue, isUploading, nextUploadAt } }) {
  return queue.length > 0 && !isUploading ? nextUploadAt : null
}

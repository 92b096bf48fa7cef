import { createSimulatedError } from './createSimulatedError.js'

export function createFakeCrashReporter() {
  const reportsById = new Map()
  let failureCode = null

  return {
    async sendReport(report) {
      if (failureCode) throw createSimulatedError(failureCode)
      reportsById.set(report.id, report)
    },

    getReports: () => [...reportsById.values()],

    /** Makes `sendReport` reject with `code`, until it is set to null. */
    setErrorCode(code) {
      failureCode = code
    }
  }
}

import { createCodedError } from '@widepath/domain'
import { httpsCallable } from 'firebase/functions'

const ERROR_CODES = {
  'functions/invalid-argument': 'invalidReport',
  'functions/resource-exhausted': 'rateLimited'
}

/** `sendReport` rejects with the code 'invalidReport' (permanent), 'rateLimited' or 'unavailable'. */
export function createCrashReporter(functions) {
  const storeCrashReport = httpsCallable(functions, 'storeCrashReport')

  async function sendReport(report) {
    try {
      await storeCrashReport(report)
    } catch (error) {
      throw createCodedError(ERROR_CODES[error.code] ?? 'unavailable', error.message)
    }
  }

  return { sendReport }
}

import { HttpsError } from 'firebase-functions/https'
import * as v from 'valibot'

const MAX_CRASH_REPORT_BYTES = 32 * 1024
const MAX_FIRESTORE_TIMESTAMP_MS = Date.UTC(9999, 11, 31)

const CRASH_REPORT_SCHEMA = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[\w-]{21}$/)),
  origin: v.picklist(['render', 'uncaughtError', 'unhandledRejection']),
  isFatal: v.boolean(),
  occurredAt: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_FIRESTORE_TIMESTAMP_MS)),
  name: v.string(),
  message: v.string(),
  stack: v.string(),
  componentStack: v.string(),
  platform: v.picklist(['ios', 'android']),
  appVersion: v.string(),
  osVersion: v.string(),
  deviceModel: v.string()
})

/** Returns the report, or throws `invalid-argument` naming the exceeded limit or the invalid field. */
export function parseCrashReport(data) {
  const byteCount = Buffer.byteLength(JSON.stringify(data))
  if (byteCount > MAX_CRASH_REPORT_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `crash report must be at most ${MAX_CRASH_REPORT_BYTES} bytes, received ${byteCount}`
    )
  }

  const { success, output, issues } = v.safeParse(CRASH_REPORT_SCHEMA, data)
  if (!success) {
    throw new HttpsError('invalid-argument', `crash report is invalid at ${v.getDotPath(issues[0]) ?? 'its root'}`)
  }
  return output
}

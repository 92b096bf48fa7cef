import { SECOND_MS } from '@widepath/domain'

import { isAccurateFix } from '../../tools/trackFilter'
import { selectFix, selectLocationErrorCode } from '../location'
import { selectHasLocationPermission } from '../permissions'

const MAX_FIX_AGE_MS = 30 * SECOND_MS
// With precise location off, both systems report an accuracy of kilometres, and only every few minutes.
const MIN_APPROXIMATE_ACCURACY_M = 1000

/** Returns 'noPermission', 'unavailable', 'waiting', 'approximate', 'weak' or 'good'. Only good fixes are recorded. */
export function selectGpsStatus(state, now) {
  if (!selectHasLocationPermission(state)) return 'noPermission'
  if (selectLocationErrorCode(state) === 'unavailable') return 'unavailable'

  const fix = selectFix(state)
  if (!fix) return 'waiting'
  if (fix.accuracyM >= MIN_APPROXIMATE_ACCURACY_M) return 'approximate'
  if (now - fix.fixedAt > MAX_FIX_AGE_MS) return 'waiting'
  return isAccurateFix(fix) ? 'good' : 'weak'
}

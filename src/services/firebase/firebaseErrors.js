import { createCodedError } from '@widepath/domain'

const DENIAL_CODES = ['permission-denied', 'functions/permission-denied']

/** Returns an Error with the code 'permissionDenied' (repeating the request is useless) or 'unavailable'. */
export function convertFirebaseError(error) {
  const code = DENIAL_CODES.includes(error.code) ? 'permissionDenied' : 'unavailable'
  return createCodedError(code, error.message, { cause: error })
}

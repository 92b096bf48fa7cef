const DENIAL_CODES = ['permission-denied', 'functions/permission-denied']

/** Returns an Error with the code 'permissionDenied' (repeating the request is useless) or 'unavailable'. */
export function convertFirebaseError(error) {
  const code = DENIAL_CODES.includes(error.code) ? 'permissionDenied' : 'unavailable'
  return Object.assign(new Error(error.message, { cause: error }), { code })
}

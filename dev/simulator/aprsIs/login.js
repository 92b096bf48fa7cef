import { computePasscode } from '@widepath/aprs'

import { SERVER_ID } from '../networkIds.js'

const LOGIN_PATTERN = /^user ([A-Z0-9-]{1,9}) pass (-?\d+) vers \S+ \S+(?: filter (.*))?$/i

/** Returns `{ stationId, isVerified, filter }`, or null for a login that APRS-IS refuses. */
export function parseLogin(line) {
  const match = LOGIN_PATTERN.exec(line.trim())
  if (!match) return null
  const [, stationId, passcode, filter = ''] = match
  return { stationId, isVerified: Number(passcode) === computePasscode(stationId), filter }
}

export function formatLoginResponse({ stationId, isVerified }) {
  return `# logresp ${stationId} ${isVerified ? 'verified' : 'unverified'}, server ${SERVER_ID}`
}

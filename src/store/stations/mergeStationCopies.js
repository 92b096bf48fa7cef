import { isDelayedPosition, PROTOCOL_TIMING } from '@widepath/domain'

const FIELDS_BY_REPORT_TIME = {
  positionAt: [
    'lat',
    'lon',
    'symbolTable',
    'symbolCode',
    'speedKmh',
    'courseDeg',
    'altitudeM',
    'ambiguityDigitCount',
    'climbRateMps',
    'recentPositions',
    'comment',
    'ownerCallsign',
    'isKilled'
  ],
  statusAt: ['statusText'],
  weatherAt: ['weather'],
  telemetryAt: ['telemetry']
}

function copyReport(timeField, source, target) {
  for (const field of [timeField, ...FIELDS_BY_REPORT_TIME[timeField]]) target[field] = source[field]
}

// An iGate can deliver a position after the radio has already received the next one.
function hasSupersededPosition(older, newer) {
  const latestEntry = newer.recentPositions.at(-1)
  return latestEntry !== undefined && isDelayedPosition(older.recentPositions, latestEntry)
}

// The radio and the server each miss packets that the other one receives, so each report is compared separately.
function mergeReports(older, newer) {
  const merged = {
    ...newer,
    rfHeardAt: newer.rfHeardAt ?? older.rfHeardAt,
    telemetryDefinition: newer.telemetryDefinition ?? older.telemetryDefinition
  }
  for (const timeField of Object.keys(FIELDS_BY_REPORT_TIME)) {
    if (older[timeField] > newer[timeField]) copyReport(timeField, older, merged)
  }
  if (hasSupersededPosition(older, newer)) copyReport('positionAt', older, merged)

  const isGatedCopy = older.source === 'rf' && newer.lastHeardAt - older.rfHeardAt < PROTOCOL_TIMING.duplicateWindowMs
  return isGatedCopy ? { ...merged, source: 'rf', path: older.path } : merged
}

/** Combines two copies of one station. `rfHeardAt` exists only on a copy that the phone's own radio contributed to. */
export function mergeStationCopies(known, received) {
  if (!known) return received
  const isReceivedNewer = received.lastHeardAt >= known.lastHeardAt
  const newer = isReceivedNewer ? received : known
  const older = isReceivedNewer ? known : received
  return known.rfHeardAt || received.rfHeardAt ? mergeReports(older, newer) : newer
}

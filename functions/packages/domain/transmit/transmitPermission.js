import { computePasscode } from '@widepath/aprs'
import * as v from 'valibot'

import { CALLSIGN_SCHEMA } from './fieldSchemas.js'

const PATHS_BY_TRANSMIT_VIA = { internet: ['internet'], rf: ['rf'], both: ['internet', 'rf'] }

export function isPasscodeValid({ callsign, passcode }) {
  return v.is(CALLSIGN_SCHEMA, callsign) && passcode === computePasscode(callsign)
}

function getOperatorBlockReason({ callsign, licenseConfirmed }) {
  if (!v.is(CALLSIGN_SCHEMA, callsign)) return 'noCallsign'
  return licenseConfirmed ? null : 'licenseUnconfirmed'
}

function getPasscodeBlockReason(profile) {
  if (profile.passcode == null) return 'noPasscode'
  return isPasscodeValid(profile) ? null : 'invalidPasscode'
}

/**
 * Decides whether each path may transmit. Being offline blocks nothing, because items wait in the queue.
 *
 * Returns `blockReasons` (`{ internet, rf }`, null for a path that may transmit, selected or not), `selectedPaths`,
 * `allowedPaths` (selected and not blocked), `canTransmit`, and `blockReason` (null when `canTransmit`).
 */
export function getTransmitPermission({ profile, isTncConnected }) {
  const operatorBlockReason = getOperatorBlockReason(profile)
  const blockReasons = {
    internet: operatorBlockReason ?? getPasscodeBlockReason(profile),
    rf: operatorBlockReason ?? (isTncConnected ? null : 'tncDisconnected')
  }
  const selectedPaths = PATHS_BY_TRANSMIT_VIA[profile.transmitVia]
  const allowedPaths = selectedPaths.filter(path => blockReasons[path] === null)
  const canTransmit = allowedPaths.length > 0

  return {
    blockReasons,
    selectedPaths,
    allowedPaths,
    canTransmit,
    blockReason: canTransmit ? null : blockReasons[selectedPaths[0]]
  }
}

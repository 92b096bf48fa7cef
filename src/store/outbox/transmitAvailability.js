import { createSelector } from '@reduxjs/toolkit'
import { getTransmitPermission } from '@widepath/domain'

import { selectIsOffline } from '../connection'
import { selectProfile } from '../profile'
import { selectIsTncConnected, selectTncKind } from '../tnc'
import { isPendingOnPath } from './outboxItems'
import { selectItemByReferenceId } from './outboxSlice'

export const selectTransmitPermission = createSelector(
  [selectProfile, selectIsTncConnected],
  (profile, isTncConnected) => getTransmitPermission({ profile, isTncConnected })
)

/** The paths that may transmit now, or once the saved TNC has reconnected. */
export const selectPermittedPaths = createSelector(
  [selectProfile, selectTncKind],
  (profile, tncKind) => getTransmitPermission({ profile, isTncConnected: tncKind !== null }).allowedPaths
)

/** While offline, a message waits for the internet indefinitely, so the user may start RF for it again. */
export function selectCanAddRfPath(state, id) {
  const item = selectItemByReferenceId(state, id)
  if (!item || !selectTransmitPermission(state).allowedPaths.includes('rf')) return false
  return isPendingOnPath(item, 'internet') && !isPendingOnPath(item, 'rf')
}

function describePath({ blockReasons, selectedPaths }, path, isReachable) {
  const reason = blockReasons[path]
  return { isSelected: selectedPaths.includes(path), isAllowed: reason === null, isReachable, reason }
}

/** What every send control shows. `onlyPath` names the remaining path when one of two selected paths is blocked. */
export const selectTransmitAvailability = createSelector(
  [selectTransmitPermission, selectIsOffline, selectIsTncConnected],
  (permission, isOffline, isTncConnected) => {
    const { canTransmit, blockReason, selectedPaths, allowedPaths } = permission
    return {
      canTransmit,
      reason: blockReason,
      onlyPath: canTransmit && allowedPaths.length < selectedPaths.length ? allowedPaths[0] : null,
      internet: describePath(permission, 'internet', !isOffline),
      rf: describePath(permission, 'rf', isTncConnected)
    }
  }
)

import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { sendManualBeacon } from '../../store/beacon'
import { showNotice } from '../../store/notices'
import { updateProfile } from '../../store/profile'

const CONFIRMABLE_REASONS = ['modeOff', 'privacyZone']

/** Returns `sendBeacon()`, `isBusy` while it waits for a fix, and the props of ManualBeaconDialogs. */
export function useManualBeacon() {
  const dispatch = useDispatch()
  const [isBusy, setIsBusy] = useState(false)
  const [confirmationReason, setConfirmationReason] = useState(null)

  async function requestBeacon(isPrivacyZoneConfirmed) {
    setIsBusy(true)
    const { reason } = await dispatch(sendManualBeacon({ isPrivacyZoneConfirmed }))
    setIsBusy(false)

    if (CONFIRMABLE_REASONS.includes(reason)) setConfirmationReason(reason)
    else if (reason) dispatch(showNotice({ messageKey: `beacon.reasons.${reason}` }))
  }

  function enableAndSendBeacon() {
    dispatch(updateProfile({ beaconMode: 'manual' }))
    requestBeacon(false)
  }

  return {
    isBusy,
    sendBeacon: () => requestBeacon(false),
    dialogProps: {
      reason: confirmationReason,
      onConfirmMode: enableAndSendBeacon,
      onConfirmPrivacyZone: () => requestBeacon(true),
      onDismiss: () => setConfirmationReason(null)
    }
  }
}

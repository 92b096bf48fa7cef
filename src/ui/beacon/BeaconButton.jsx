import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useSelector } from 'react-redux'

import { BeaconSheet } from './BeaconSheet'
import { BeaconSplitButton } from './BeaconSplitButton'
import { ManualBeaconDialogs } from './ManualBeaconDialogs'
import { useManualBeacon } from './useManualBeacon'
import { selectCallsign } from '../../store/profile'

/** The map's floating Beacon button, with its dialogs and status sheet. Renders nothing without a callsign. */
export function BeaconButton() {
  const callsign = useSelector(selectCallsign)
  const { isBusy, sendBeacon, dialogProps } = useManualBeacon()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const closeSheet = useCallback(() => setIsSheetOpen(false), [])

  // The sheet is in a portal, so it would cover a screen that one of its buttons opens.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]))

  if (!callsign) return null
  return (
    <>
      <BeaconSplitButton isBusy={isBusy} onSend={sendBeacon} onOpenStatus={() => setIsSheetOpen(true)} />
      <BeaconSheet isVisible={isSheetOpen} onDismiss={closeSheet} />
      <ManualBeaconDialogs {...dialogProps} />
    </>
  )
}

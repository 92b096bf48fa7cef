import { useState } from 'react'
import { useSelector } from 'react-redux'

import { BeaconSheet } from './BeaconSheet'
import { BeaconSplitButton } from './BeaconSplitButton'
import { ManualBeaconDialogs } from './ManualBeaconDialogs'
import { useManualBeacon } from './useManualBeacon'
import { selectCallsign } from '../../store/profile'

/** The map's floating Beacon button, with its dialogs and status sheet. A listener gets nothing. */
export function BeaconButton() {
  const callsign = useSelector(selectCallsign)
  const { isBusy, sendBeacon, dialogProps } = useManualBeacon()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (!callsign) return null
  return (
    <>
      <BeaconSplitButton isBusy={isBusy} onSend={sendBeacon} onOpenStatus={() => setIsSheetOpen(true)} />
      <BeaconSheet isVisible={isSheetOpen} onDismiss={() => setIsSheetOpen(false)} />
      <ManualBeaconDialogs {...dialogProps} />
    </>
  )
}

import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../store/beacon'
import { selectTransmitAvailability } from '../../store/outbox'
import { Button } from '../Button'
import { usePermission } from '../hooks/usePermission'
import { useRemedyAction } from '../transmit'

/** Resolves what prevents a beacon. While one of two paths works, BeaconWarnings offers the remedy instead. */
export function RemedyButton() {
  const { blockReason } = useSelector(selectBeaconStatus)
  const { onlyPath } = useSelector(selectTransmitAvailability)
  const locationAction = usePermission('location').action
  const remedyAction = useRemedyAction()

  if (blockReason === 'noLocationPermission') return <Button {...locationAction} />
  return remedyAction && !onlyPath && <Button {...remedyAction} />
}

import { selectBeaconStatus } from '../beacon'
import { watchSelector } from '../effects'
import { selectOwnStationId } from '../profile'
import { selectBeaconRequestedAt, setBeaconRequestedAt, showCarAlert } from './carSlice'

const FINAL_ALERT_KINDS = ['beaconSent', 'beaconRefused']

function selectProgressAlert(state) {
  const requestedAt = selectBeaconRequestedAt(state)
  if (requestedAt === null) return null

  const { activity, failureReason, lastSentBeacon } = selectBeaconStatus(state)
  const stationId = selectOwnStationId(state)
  if (failureReason) return { kind: 'beaconRefused', reason: failureReason }
  if (lastSentBeacon?.sentAt >= requestedAt) return { kind: 'beaconSent', stationId }
  return { kind: activity === 'offline' ? 'beaconWaiting' : 'beaconSending', stationId }
}

export function registerBeaconListeners(startListening) {
  watchSelector(startListening, selectProgressAlert, (alert, { dispatch }) => {
    if (!alert) return
    dispatch(showCarAlert(alert))
    if (FINAL_ALERT_KINDS.includes(alert.kind)) dispatch(setBeaconRequestedAt(null))
  })
}

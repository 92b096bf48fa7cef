import { shallowEqual } from 'react-redux'

import { scheduleDeadline } from '../effects'
import { receiveFix } from '../location'
import { reportOutboxStatus } from '../outbox'
import { selectOwnStationId, selectProfile, updateProfile } from '../profile'
import { checkDeadlines, startEffects } from '../runtime'
import { sendAutoBeacon } from './actions/beaconActions'
import {
  applyOutboxReport,
  cancelLastBeacon,
  correctClockRollback,
  failOrphanedBeacon
} from './actions/deliveryActions'
import { acceptPreferredFix, cancelFixRequest, expireFixRequest } from './actions/fixActions'
import { registerBackgroundStopListener } from './backgroundStopListener'
import { selectAutoBeaconDueAt } from './beaconSelectors'
import { clearBeaconHistory, selectFixTimeoutAt, selectIsWaitingForFix, setPeriod } from './beaconSlice'
import { registerDeviceListeners } from './deviceListeners'

/** The settings under which the user agreed to a beacon. */
function selectConsentSettings(state) {
  const { beaconMode, privacyZone, ambiguityDigitCount } = selectProfile(state)
  return { stationId: selectOwnStationId(state), beaconMode, privacyZone, ambiguityDigitCount }
}

function handleProfileUpdate(_action, { dispatch, getState, getOriginalState }) {
  const previousSettings = selectConsentSettings(getOriginalState())
  const settings = selectConsentSettings(getState())
  if (shallowEqual(settings, previousSettings)) return

  dispatch(cancelFixRequest())
  dispatch(cancelLastBeacon())
  if (settings.beaconMode !== previousSettings.beaconMode) dispatch(setPeriod(null))
  if (settings.stationId !== previousSettings.stationId) dispatch(clearBeaconHistory())
}

export function registerBeaconListeners(startListening) {
  registerDeviceListeners(startListening)
  registerBackgroundStopListener(startListening)

  startListening({ actionCreator: startEffects, effect: (_action, { dispatch }) => dispatch(failOrphanedBeacon()) })
  startListening({ actionCreator: updateProfile, effect: handleProfileUpdate })
  startListening({ actionCreator: receiveFix, effect: (_action, { dispatch }) => dispatch(acceptPreferredFix()) })
  startListening({
    actionCreator: checkDeadlines,
    effect: (_action, { dispatch }) => dispatch(correctClockRollback())
  })
  startListening({
    actionCreator: reportOutboxStatus,
    effect: ({ payload: report }, { dispatch }) => dispatch(applyOutboxReport(report))
  })

  scheduleDeadline(startListening, {
    selectDeadlineAt: state => (selectIsWaitingForFix(state) ? null : selectAutoBeaconDueAt(state)),
    onDeadline: ({ dispatch }) => dispatch(sendAutoBeacon())
  })
  scheduleDeadline(startListening, {
    selectDeadlineAt: selectFixTimeoutAt,
    onDeadline: ({ dispatch }) => dispatch(expireFixRequest()),
    isDueOnClockRollback: true
  })
}

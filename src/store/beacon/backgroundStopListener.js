import { i18n } from '../../i18n'
import { showNotice } from '../notices'
import { selectHasPermission } from '../permissions'
import { selectIsAutoBeaconAllowed, selectIsAutoBeaconRunning } from './beaconSelectors'

const NOTIFICATION_ID = 'beaconStopped'

const selectIsStoppedInBackground = state => selectIsAutoBeaconAllowed(state) && !selectIsAutoBeaconRunning(state)

function buildNotification() {
  return {
    id: NOTIFICATION_ID,
    title: i18n.t('beacon.backgroundStop.title'),
    body: i18n.t('beacon.backgroundStop.description'),
    route: { name: 'Tabs', params: { screen: 'Profile' } },
    channel: { id: 'beacon', name: i18n.t('beacon.title') }
  }
}

/** Shows a notification during the stop or, without that permission, a notice after it. */
async function reportStop(_action, { condition, dispatch, getState, extra: { notifications } }) {
  const whenStopEnds = condition((_laterAction, state) => !selectIsStoppedInBackground(state))
  if (selectHasPermission(getState(), 'notifications')) {
    await notifications.show(buildNotification())
    await whenStopEnds
    await notifications.cancel(NOTIFICATION_ID)
  } else {
    await whenStopEnds
    dispatch(showNotice({ messageKey: 'beacon.backgroundStop.resumed' }))
  }
}

/** Without background location, automatic beacons stop when the last screen is hidden. */
export function registerBackgroundStopListener(startListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsStoppedInBackground(state) && selectIsAutoBeaconRunning(previousState),
    effect: reportStop
  })
}

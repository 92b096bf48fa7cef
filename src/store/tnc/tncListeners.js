import { acquireBackgroundService, releaseBackgroundService } from '../background'
import { selectIsNetworkConnected } from '../connection'
import { scheduleDeadline, subscribeWhile, syncSubscriptions, watchSelector } from '../effects'
import { selectHasPermission, selectPermissionStatus } from '../permissions'
import { selectIsForeground, startEffects } from '../runtime'
import { openLink } from './openLink'
import { reconnectTnc, retryConnection, selectAutoConnect, selectTncKind, selectTncLink } from './tncSlice'

// About 30 min of backoff. The background service holds a wake lock, which a switched-off TNC must not hold all day.
const MAX_BACKGROUND_FAILURE_COUNT = 35

function selectAttemptKeys(state) {
  const isPermissionUnchecked = selectTncKind(state) === 'ble' && selectPermissionStatus(state, 'bluetooth') === null
  if (selectTncLink(state).status === 'disconnected' || isPermissionUnchecked) return []
  return [String(state.tnc.attemptId)]
}

function selectNeedsBackgroundService(state) {
  const { status, failureCount, reconnectAt } = selectTncLink(state)
  if (status === 'connected') return true
  return (status === 'connecting' || reconnectAt !== null) && failureCount < MAX_BACKGROUND_FAILURE_COUNT
}

function connectAtLaunch(_action, { dispatch, getState }) {
  if (selectTncKind(getState()) !== null && selectAutoConnect(getState())) dispatch(reconnectTnc())
}

function skipBackoffDelay({ dispatch, getState }) {
  if (selectTncLink(getState()).reconnectAt !== null) dispatch(reconnectTnc())
}

function registerReconnectListeners(startListening) {
  scheduleDeadline(startListening, {
    selectDeadlineAt: state => selectTncLink(state).reconnectAt,
    onDeadline: ({ dispatch }) => dispatch(retryConnection()),
    isDueOnClockRollback: true
  })

  const selectHasBluetoothPermission = state => selectHasPermission(state, 'bluetooth')
  for (const selectCondition of [selectIsForeground, selectIsNetworkConnected, selectHasBluetoothPermission]) {
    watchSelector(startListening, selectCondition, (isMet, listenerApi) => {
      if (isMet) skipBackoffDelay(listenerApi)
    })
  }

  subscribeWhile(startListening, {
    selectIsActive: state => selectTncLink(state).errorCode === 'bluetoothOff',
    subscribe: listenerApi => listenerApi.extra.tnc.ble.subscribeToPowerOn(() => skipBackoffDelay(listenerApi))
  })
}

export function registerTncListeners(startListening) {
  startListening({ actionCreator: startEffects, effect: connectAtLaunch })
  syncSubscriptions(startListening, {
    selectKeys: selectAttemptKeys,
    subscribe: (_attemptKey, listenerApi) => openLink(listenerApi)
  })
  registerReconnectListeners(startListening)
  watchSelector(startListening, selectNeedsBackgroundService, (isNeeded, { dispatch }) =>
    dispatch(isNeeded ? acquireBackgroundService('tnc') : releaseBackgroundService('tnc'))
  )
}

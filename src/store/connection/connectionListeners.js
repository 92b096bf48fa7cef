import { scheduleDeadline, subscribeWhile, subscribeWithBackoff } from '../effects'
import { selectAreEffectsStarted, selectHasVisibleScreen } from '../runtime'
import { receiveHeartbeat, setIsNetworkConnected, setServerStatus, updateClockOffset } from './connectionSlice'

const HEARTBEAT_TIMEOUT_MS = 90_000

function subscribeToNetwork({ dispatch, extra: { network } }) {
  return network.subscribe(isConnected => dispatch(setIsNetworkConnected(isConnected)))
}

function subscribeToHeartbeat({ dispatch, extra: { stationFeed } }) {
  const handleUnreachableServer = () => dispatch(setServerStatus('offline'))

  function handleHeartbeat({ updatedAt, isFeedConnected, isInitial }) {
    // Only a heartbeat that was written while this listener was connected is known to be current.
    if (!isInitial) dispatch(updateClockOffset(updatedAt - Date.now()))
    dispatch(receiveHeartbeat({ updatedAt, isFeedConnected }))
  }

  const unsubscribe = subscribeWithBackoff(stationFeed.subscribeToHeartbeat, {
    onChange: snapshot => (snapshot.isFromCache ? handleUnreachableServer() : handleHeartbeat(snapshot)),
    onError: handleUnreachableServer
  })
  return () => {
    unsubscribe()
    dispatch(setServerStatus('connecting'))
  }
}

function selectHeartbeatDeadlineAt({ connection }) {
  if (connection.serverStatus !== 'online') return null
  return connection.heartbeatAt - connection.clockOffsetMs + HEARTBEAT_TIMEOUT_MS
}

export function registerConnectionListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectAreEffectsStarted, subscribe: subscribeToNetwork })
  subscribeWhile(startListening, { selectIsActive: selectHasVisibleScreen, subscribe: subscribeToHeartbeat })
  scheduleDeadline(startListening, {
    selectDeadlineAt: selectHeartbeatDeadlineAt,
    onDeadline: ({ dispatch }) => dispatch(setServerStatus('delayed'))
  })
}

import { isAnyOf } from '@reduxjs/toolkit'

import { setIsUserChangeBlocked } from '../auth'
import { scheduleDeadline, subscribeWithBackoff, syncSubscriptions, watchSelector } from '../effects'
import { selectOwnStationId } from '../profile'
import { checkDeadlines, startEffects } from '../runtime'
import { receiveRfPacket } from '../tnc'
import { receiveServerDelivery, runInternetWorker } from './actions/internetActions'
import {
  correctClockRollback,
  failExpiredItems,
  failRevokedItems,
  removeFinishedItems,
  reportItem
} from './actions/itemActions'
import { recordDigipeat, runRfWorker } from './actions/rfActions'
import { selectItems } from './outboxSlice'
import {
  selectHasServerItems,
  selectInternetWorkAt,
  selectNextExpiryAt,
  selectNextRemovalAt,
  selectRfWorkAt,
  selectSubmittedItemIds
} from './queueSelectors'
import { selectPermittedPaths } from './transmitAvailability'

const selectTransmitSettings = state => [selectOwnStationId(state), selectPermittedPaths(state)]

function subscribeToDelivery(itemId, { dispatch, extra: { outbox } }) {
  return subscribeWithBackoff(listener => outbox.subscribeToDelivery(itemId, listener), {
    onChange({ delivery, isFromCache }) {
      if (!isFromCache) dispatch(receiveServerDelivery(itemId, delivery))
    }
  })
}

// Other domains persist under their own keys, so their state can be outdated after the app was killed.
function reportStoredItems(_action, { dispatch, getState }) {
  selectItems(getState()).forEach(item => dispatch(reportItem(item)))
}

export function registerOutboxListeners(startListening) {
  function scheduleThunk(selectDeadlineAt, createThunk) {
    scheduleDeadline(startListening, { selectDeadlineAt, onDeadline: ({ dispatch }) => dispatch(createThunk()) })
  }

  startListening({
    matcher: isAnyOf(startEffects, checkDeadlines),
    effect: (_action, { dispatch }) => dispatch(correctClockRollback())
  })
  startListening({ actionCreator: startEffects, effect: reportStoredItems })
  startListening({
    actionCreator: receiveRfPacket,
    effect: ({ payload }, { dispatch }) => dispatch(recordDigipeat(payload.packet))
  })
  watchSelector(startListening, selectTransmitSettings, (_settings, { dispatch }) => dispatch(failRevokedItems()))
  watchSelector(startListening, selectHasServerItems, (hasItems, { dispatch }) =>
    dispatch(setIsUserChangeBlocked(hasItems))
  )
  syncSubscriptions(startListening, { selectKeys: selectSubmittedItemIds, subscribe: subscribeToDelivery })

  // Expiry is registered first, so that a resumed app fails stale items before a worker takes them.
  scheduleThunk(selectNextExpiryAt, failExpiredItems)
  scheduleThunk(selectInternetWorkAt, runInternetWorker)
  scheduleThunk(selectRfWorkAt, runRfWorker)
  scheduleThunk(selectNextRemovalAt, removeFinishedItems)
}

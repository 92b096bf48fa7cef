import { loadHistory } from './actions/loadHistory'
import { applyStatusReport } from './actions/outgoingActions'
import { writeChunk } from './chunkStorage'
import { restoreChunks, selectChunks } from './messagesSlice'
import { reportOutboxStatus, startOutboxWorkers } from '../outbox'
import { startEffects } from '../runtime'

function hasUnsavedChunks(action, state, previousState) {
  return selectChunks(state) !== selectChunks(previousState) && !restoreChunks.match(action)
}

// Writes are ordered and this one is not throttled, so a message is stored before its outbox item or its ack.
function saveChangedChunks(_action, { getState, getOriginalState, extra: { storage } }) {
  const previousChunks = selectChunks(getOriginalState())
  selectChunks(getState()).forEach((chunk, chunkIndex) => {
    if (chunk !== previousChunks[chunkIndex]) writeChunk(storage, chunkIndex, chunk)
  })
}

// The stored outbox can hold a message that the history shows as deleted or acked.
async function loadHistoryAtLaunch(_action, { dispatch }) {
  try {
    await dispatch(loadHistory())
  } finally {
    dispatch(startOutboxWorkers())
  }
}

export function registerHistoryListeners(startListening) {
  startListening({ predicate: hasUnsavedChunks, effect: saveChangedChunks })
  startListening({ actionCreator: startEffects, effect: loadHistoryAtLaunch })
  startListening({
    actionCreator: reportOutboxStatus,
    effect: ({ payload: report }, { dispatch }) => {
      if (report.kind === 'message') dispatch(applyStatusReport(report))
    }
  })
}

import { DAY_MS, MESSAGE_RETENTION_MS } from '@widepath/domain'

import { getServerNow } from '../../connection'
import { cancelOutboxItem, selectOutboxStatus } from '../../outbox'
import { readChunks } from '../chunkStorage'
import { isPending } from '../messageRecords'
import { selectStoredMessages } from '../messageSelectors'
import { eraseDeletedTexts, restoreChunks, setLoadStatus, updateMessage } from '../messagesSlice'
import { applyStatusReport } from './outgoingActions'

// The extra day covers the retries of a message and a wrong phone clock.
const DELETED_TEXT_RETENTION_MS = MESSAGE_RETENTION_MS + DAY_MS

const needsNoTransmission = ({ isDeleted, status }) => isDeleted || status === 'acked' || status === 'rejected'

/** The history and the outbox are stored under different keys, so either can be outdated after the app was killed. */
const reconcileWithOutbox = () => (dispatch, getState) => {
  for (const message of selectStoredMessages(getState())) {
    const { id } = message
    const report = message.direction === 'out' && selectOutboxStatus(getState(), id)
    if (report) dispatch(needsNoTransmission(message) ? cancelOutboxItem(id) : applyStatusReport(report))
    else if (isPending(message)) dispatch(updateMessage({ id, status: 'failed', failureReason: 'statusUnknown' }))
  }
}

/** Until this succeeds nothing is sent, received or acked, because numbers and duplicates depend on the history. */
export const loadHistory =
  () =>
  async (dispatch, getState, { storage }) => {
    dispatch(setLoadStatus('loading'))
    try {
      dispatch(restoreChunks(await readChunks(storage)))
    } catch {
      dispatch(setLoadStatus('failed'))
      return
    }
    dispatch(eraseDeletedTexts(getServerNow(getState()) - DELETED_TEXT_RETENTION_MS))
    dispatch(reconcileWithOutbox())
    dispatch(setLoadStatus('loaded'))
  }

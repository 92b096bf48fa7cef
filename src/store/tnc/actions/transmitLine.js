import { encodeAx25Frame, encodeKissFrame } from '@widepath/aprs'
import { createCodedError } from '@widepath/domain'

import { getServerNow } from '../../connection'
import { logPacket, reportWriteFailure, reportWriteSuccess, selectIsTncConnected, selectTncKind } from '../tncSlice'

// After an interrupted write the TNC holds part of a frame, which the next FEND would make it transmit.
// FESC FESC is an invalid escape, by convention the signal to discard the frame. It has its own closing FEND, because
// Dire Wolf does not let one FEND both end a frame and start the next.
const KISS_ABORT_SEQUENCE = [0xdb, 0xdb, 0xc0]

/** Writes one TNC2 line to the TNC. Resolves once it is written, and rejects otherwise. */
export const transmitLine =
  line =>
  async (dispatch, getState, { tnc }) => {
    const state = getState()
    if (!selectIsTncConnected(state)) throw createCodedError('linkLost', 'No TNC is connected')

    const frame = encodeKissFrame(encodeAx25Frame(line))
    const prefix = state.tnc.hasInterruptedWrite ? KISS_ABORT_SEQUENCE : []
    try {
      await tnc[selectTncKind(state)].write(Uint8Array.of(...prefix, ...frame))
    } catch (error) {
      dispatch(reportWriteFailure(error.code))
      throw error
    }
    dispatch(reportWriteSuccess())
    dispatch(logPacket({ direction: 'out', line, loggedAt: getServerNow(getState()) }))
  }

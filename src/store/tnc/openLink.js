import { createKissDecoder, decodeAx25Frame, parsePacket } from '@widepath/aprs'

import { getServerNow } from '../connection'
import { selectHasPermission } from '../permissions'
import { checkDeadlines } from '../runtime'
import { logPacket, receiveRfPacket, reportLinkClosed, reportLinkOpened, selectTncConfig } from './tncSlice'

function receiveFrame(frame, { dispatch, getState }) {
  const line = decodeAx25Frame(frame)
  if (line === null) return

  const receivedAt = getServerNow(getState())
  const packet = parsePacket(line)
  dispatch(logPacket({ direction: 'in', line, loggedAt: receivedAt }))
  if (packet) dispatch(receiveRfPacket({ packet, receivedAt }))
  // After the packet, so that an ack cancels an overdue retry.
  dispatch(checkDeadlines())
}

/** Makes one connection attempt to the saved TNC and reports its events to the store. Returns the close function. */
export function openLink(listenerApi) {
  const { dispatch, getState, extra } = listenerApi
  const config = selectTncConfig(getState())
  const reportClose = errorCode => dispatch(reportLinkClosed({ errorCode, closedAt: Date.now() }))

  if (config.kind === 'ble' && !selectHasPermission(getState(), 'bluetooth')) {
    reportClose('permissionDenied')
    return () => {}
  }

  const decoder = createKissDecoder()
  return extra.tnc[config.kind].connect(config, {
    onOpen: () => dispatch(reportLinkOpened({ openedAt: Date.now() })),
    onData: bytes => decoder.decodeChunk(bytes).forEach(frame => receiveFrame(frame, listenerApi)),
    onClose: error => reportClose(error.code)
  })
}

import { createCodedError } from '@widepath/domain'

import { createTransport } from '../../../src/services/tnc/createTransport'

/**
 * A TCP transport for the browser, through the preview server's WebSocket bridge. Any host reaches the simulator's
 * TNC on `kissPort`, and any other port is refused.
 */
export function createSimulatorTcpTransport({ kissPort }) {
  return createTransport(({ port }, { onOpen, onData, onClose }) => {
    const socket = new WebSocket(`ws://${location.host}/kiss`)
    socket.binaryType = 'arraybuffer'
    socket.onopen = () => {
      if (port === kissPort) onOpen()
      else onClose(createCodedError('connectionRefused', `port must be ${kissPort}, received ${port}`))
    }
    socket.onmessage = event => onData(new Uint8Array(event.data))
    socket.onclose = () => onClose(createCodedError('linkLost', 'The WebSocket closed'))
    return { write: bytes => socket.send(bytes), close: () => socket.close() }
  })
}

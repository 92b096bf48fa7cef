import { createBleTransport } from './bleTransport'
import { createTransport } from './createTransport'
import { openTcpConnection } from './tcpConnection'

export function createTncTransports() {
  return { ble: createBleTransport(), tcp: createTransport(openTcpConnection) }
}

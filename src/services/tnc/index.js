import { createBleTransport } from './bleTransport'
import { createTcpTransport } from './tcpTransport'

export function createTncTransports() {
  return { ble: createBleTransport(), tcp: createTcpTransport() }
}

const PATH_ALIAS_PATTERN = /^((WIDE|TRACE|RELAY)\d?(-\d)?|TCPIP|TCPXX)$/
// After these q constructs comes the gateway that received the packet by radio. After the others comes a server.
const RF_GATEWAY_CONSTRUCTS = new Set(['qAR', 'qAr', 'qAO', 'qAo'])

export function isPathAlias(address) {
  return PATH_ALIAS_PATTERN.test(address)
}

/** Returns the addresses of `path` that have repeated the packet. `*` marks the last of them. */
export function getUsedAddresses(path) {
  const usedCount = path.findLastIndex(address => address.endsWith('*')) + 1
  return path.slice(0, usedCount).map(address => address.replace('*', ''))
}

/** Returns `{ role, stationId }` for each 'digipeater' and 'gateway' that carried a packet with this `path`. */
export function getPathHops(path) {
  const hops = getUsedAddresses(path)
    .filter(address => !isPathAlias(address))
    .map(stationId => ({ role: 'digipeater', stationId }))
  const gatewayId = path.find((_address, index) => RF_GATEWAY_CONSTRUCTS.has(path[index - 1]))
  return gatewayId ? [...hops, { role: 'gateway', stationId: gatewayId }] : hops
}

import { getUsedAddresses, isPathAlias } from '../../tools/packetPath'

/**
 * Returns the station that last repeated a packet with this `path`, or null if none did.
 *
 * `*` marks the last used address, which is often an exhausted alias after the digipeater's own callsign, as in
 * `Q3DIG,WIDE1*,WIDE2-1`. A digipeater that does not identify itself leaves only the alias.
 */
export function findDigipeater(path) {
  const usedAddresses = getUsedAddresses(path)
  return usedAddresses.findLast(address => !isPathAlias(address)) ?? usedAddresses.pop() ?? null
}

const PATH_ALIAS_PATTERN = /^(WIDE|TRACE|RELAY)\d?(-\d)?$/

/**
 * Returns the station that last repeated a packet with this `path`, or null if none did.
 *
 * `*` marks the last used address, which is often an exhausted alias after the digipeater's own callsign, as in
 * `Q3DIG,WIDE1*,WIDE2-1`. A digipeater that does not identify itself leaves only the alias.
 */
export function findDigipeater(path) {
  const usedCount = path.findLastIndex(address => address.endsWith('*')) + 1
  const usedAddresses = path.slice(0, usedCount).map(address => address.replace('*', ''))
  return usedAddresses.findLast(address => !PATH_ALIAS_PATTERN.test(address)) ?? usedAddresses.pop() ?? null
}

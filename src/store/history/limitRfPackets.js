const MAX_PACKET_COUNT = 1000
// JSON escapes a character to at most 6 bytes, so the stored packets stay under 1 MB.
const MAX_CHARACTER_COUNT = 120_000

/** Returns the newest of `packets`, which are ordered newest first, that fit into one storage key. */
export function limitRfPackets(packets) {
  let characterCount = 0
  const firstExcludedIndex = packets.findIndex((packet, index) => {
    characterCount += packet.raw.length
    return index === MAX_PACKET_COUNT || characterCount > MAX_CHARACTER_COUNT
  })
  return firstExcludedIndex === -1 ? packets : packets.slice(0, firstExcludedIndex)
}

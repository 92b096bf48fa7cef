import { weakMapMemoize } from '@reduxjs/toolkit'
import { parsePacket } from '@widepath/aprs'
import { getDuplicateKey, mergePacket, PROTOCOL_TIMING } from '@widepath/domain'

import { compareNewestFirst } from './packetLog'

// A stored packet keeps its identity, so it is decoded once.
const decodePacket = weakMapMemoize(packet => parsePacket(packet.raw))
const getPacketKey = weakMapMemoize(packet => getDuplicateKey(decodePacket(packet)))

/** Merges both sources, newest first. A packet that both have is listed once, as the RF copy. */
export function mergePacketSources(serverPackets, rfPackets) {
  if (rfPackets.length === 0) return serverPackets

  const rfPacketsByKey = new Map(rfPackets.map(packet => [getPacketKey(packet), []]))
  for (const packet of rfPackets) rfPacketsByKey.get(getPacketKey(packet)).push(packet)
  const hasRfCopy = packet =>
    rfPacketsByKey
      .get(getPacketKey(packet))
      ?.some(({ receivedAt }) => Math.abs(receivedAt - packet.receivedAt) < PROTOCOL_TIMING.duplicateWindowMs)

  return rfPackets.concat(serverPackets.filter(packet => !hasRfCopy(packet))).sort(compareNewestFirst)
}

/** Returns the successive positions of the station's marker, oldest first. A delayed packet does not move it. */
export function buildTrail(packets) {
  const trail = []
  let station
  for (const packet of [...packets].reverse()) {
    station = mergePacket(station, decodePacket(packet), packet)
    const { lat, lon } = station
    const hasMoved = lat !== trail.at(-1)?.lat || lon !== trail.at(-1)?.lon
    if (lat !== null && hasMoved) trail.push({ lat, lon })
  }
  return trail
}

/** Returns `{ receivedAt, report }`, oldest first, for each packet that has the field `reportName`. */
export function extractSamples(packets, reportName) {
  return packets
    .map(packet => ({ receivedAt: packet.receivedAt, report: decodePacket(packet)[reportName] }))
    .filter(sample => sample.report !== null)
    .reverse()
}

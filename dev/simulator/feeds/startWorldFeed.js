import { MINUTE_MS } from '@widepath/domain'

const TICK_INTERVAL_MS = 250
// Bounds the burst of packets after the computer resumes from suspension.
const MAX_BACKLOG_MS = MINUTE_MS

/** Transmits the packets of `world` as they become due, and registers its peers. */
export function startWorldFeed(simulator, world) {
  let lastTickAt = Date.now()

  function injectDuePackets() {
    const tickAt = Date.now()
    const packets = world.getPacketsBetween(Math.max(lastTickAt, tickAt - MAX_BACKLOG_MS), tickAt)
    lastTickAt = tickAt
    simulator.injectLines(packets.map(packet => packet.line))
    simulator.injectRfLines(packets.flatMap(packet => packet.rfLine ?? []))
  }

  world.peers.forEach(peer => simulator.setPeer(peer))
  const timer = setInterval(injectDuePackets, TICK_INTERVAL_MS)
  return { stop: () => clearInterval(timer) }
}

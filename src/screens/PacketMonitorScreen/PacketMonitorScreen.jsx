export function PacketMonitorScreen() {
  return null
}

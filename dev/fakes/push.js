/** Stands in for a push vendor. `deliverMessage` pushes an inbox record if its callsign is the registered one. */
export function createFakePush() {
  const handlers = new Set()
  let registeredCallsign = null

  return {
    async register({ callsign }) {
      registeredCallsign = callsign
      return { isAvailable: true }
    },
    onMessage(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },

    deliverMessage(record) {
      if (record.addresseeCallsign === registeredCallsign) handlers.forEach(handler => handler(record))
    }
  }
}

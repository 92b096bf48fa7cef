/**
 * Remote push needs a vendor, and Widepath has none: alerts are local notifications while the app runs.
 *
 * `register({ callsign })` resolves with `{ isAvailable }`. `onMessage(handler)` passes each pushed inbox record to
 * `handler`, and returns the unsubscribe function.
 */
export function createPush() {
  return {
    register: async () => ({ isAvailable: false }),
    onMessage: () => () => {}
  }
}

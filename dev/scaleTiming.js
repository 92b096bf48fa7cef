import { PROTOCOL_TIMING } from '@widepath/domain'

/** Returns the protocol intervals multiplied by `timeScale`. */
export function scaleTiming(timeScale) {
  return Object.fromEntries(Object.entries(PROTOCOL_TIMING).map(([name, durationMs]) => [name, durationMs * timeScale]))
}

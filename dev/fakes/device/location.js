import { createSimulatedError } from '../createSimulatedError.js'

function buildFix(fields) {
  return { altitudeM: null, speedKmh: null, courseDeg: null, accuracyM: 5, fixedAt: Date.now(), ...fields }
}

/** Like a phone's GPS, it reports the current position, if any, soon after a watch starts. */
export function createFakeLocation(initialFixFields = null) {
  const watchers = new Set()
  let fixFields = initialFixFields
  return {
    watchPosition(watcher) {
      watchers.add(watcher)
      Promise.resolve().then(() => {
        if (fixFields && watchers.has(watcher)) watcher.onFix(buildFix(fixFields))
      })
      return () => watchers.delete(watcher)
    },
    emitFix(fields) {
      fixFields = fields
      watchers.forEach(watcher => watcher.onFix(buildFix(fields)))
    },
    emitError(code) {
      fixFields = null
      watchers.forEach(watcher => watcher.onError(createSimulatedError(code)))
    },
    getWatchCount: () => watchers.size
  }
}

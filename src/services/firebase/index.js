import { createAuth } from './auth'
import { createCrashReporter } from './crashReporter'
import { createInbox } from './inbox'
import { createOutbox } from './outbox'
import { createStationFeed } from './stationFeed'

export { connectFirebase } from './connectFirebase'

export function createFirebaseServices({ auth, firestore, functions }) {
  return {
    auth: createAuth({ auth, functions }),
    crashReporter: createCrashReporter(functions),
    inbox: createInbox(firestore),
    outbox: createOutbox(firestore),
    stationFeed: createStationFeed(firestore)
  }
}

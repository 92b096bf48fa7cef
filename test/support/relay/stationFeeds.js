import { disableNetwork, enableNetwork } from 'firebase/firestore'

import { createFakeStationFeed } from '../../../dev/fakes/stationFeed.js'
import { buildHeartbeatWrite } from '../../../functions/src/relay/documentWrites.js'
import { importPackets } from '../../../functions/src/relay/importPackets.js'
import { createStationFeed } from '../../../src/services/firebase/stationFeed.js'
import { createAdminFirestore, createClientApp, createIsolatedProjectId } from '../backend/index.js'
import { waitUntil } from '../waitUntil.js'

/** Returns the Firestore adapter on an empty project, with the controls that the contract needs. */
export function setUpFirestoreFeed() {
  const projectId = createIsolatedProjectId()
  const adminFirestore = createAdminFirestore(projectId)
  const { firestore } = createClientApp({ projectId })
  return {
    feed: createStationFeed(firestore),
    storeLines: (lines, receivedAt = Date.now()) =>
      importPackets(
        adminFirestore,
        lines.map(line => ({ line, receivedAt }))
      ),
    setOffline: isOffline => (isOffline ? disableNetwork(firestore) : enableNetwork(firestore)),
    setFeedConnected(isConnected) {
      const { path, fields } = buildHeartbeatWrite(isConnected)
      return adminFirestore.doc(path).set(fields)
    }
  }
}

export function setUpFakeFeed() {
  const feed = createFakeStationFeed()
  return { feed, storeLines: feed.receiveLines, setOffline: feed.setOffline, setFeedConnected: feed.setFeedConnected }
}

/** Returns a feed listener that records its changes. `waitForChange` consumes them up to the first match. */
export function createRecordingListener() {
  const changes = []
  const errors = []
  return {
    onChange: change => changes.push(change),
    onError: error => errors.push(error),
    waitForError: () => waitUntil(() => errors[0]),
    async waitForChange(isMatch = change => !change.isFromCache) {
      await waitUntil(() => errors.length > 0 || changes.some(isMatch))
      if (errors.length > 0) throw errors[0]
      return changes.splice(0, changes.findIndex(isMatch) + 1).at(-1)
    }
  }
}

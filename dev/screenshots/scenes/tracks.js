import { HOUR_MS } from '@widepath/domain'

import { setHasReadFailure } from '../../../src/store/persistence'
import { dismissRecovery, selectTracksLoadStatus } from '../../../src/store/tracks'
import { buildSampleTracks, buildUnfinishedTrack, SUMMIT_FIX } from '../../fakes/tracks/sampleTracks'
import { storeTrack } from '../../fakes/tracks/storeTrack'

const CHUNK_KEY_PATTERN = /^track:loop:\d/
const TRACK_KEY_PATTERN = /^track:/

async function storeSampleTracks({ storage }, trackCount = 2) {
  for (const track of buildSampleTracks().slice(0, trackCount)) await storeTrack(storage, track)
}

async function storeRecording(services, endedAt) {
  await storeSampleTracks(services)
  await storeTrack(services.storage, buildUnfinishedTrack(endedAt))
}

/** Returns a `configure` function that stores the first sample track with `changes` applied to each fix. */
const configureFixes = changes => services => {
  const [track] = buildSampleTracks()
  return storeTrack(services.storage, { ...track, fixes: track.fixes.map(fix => ({ ...fix, ...changes })) })
}

/** Returns a `configure` function after which `readItem` handles each read of a key that matches `keyPattern`. */
const configureReads = (keyPattern, readItem) => async services => {
  await storeSampleTracks(services)
  const { getItem } = services.storage
  services.storage.getItem = key => (keyPattern.test(key) ? readItem() : getItem(key))
}

const stallRead = () => new Promise(() => {})
const failRead = () => Promise.reject(new Error('Simulated read failure'))
const waitForTracks = ({ waitForState }) => waitForState(state => selectTracksLoadStatus(state) !== 'loading')
const closeStorageDialog = ({ store }) => store.dispatch(setHasReadFailure(false))

const LIST = { tab: 'Tracks', stations: 'none' }
const RECOVERY = { ...LIST, position: SUMMIT_FIX, configure: storeRecording }
const RECORDING = {
  ...RECOVERY,
  async arrange(controls) {
    await waitForTracks(controls)
    controls.store.dispatch(dismissRecovery())
  }
}
const DETAIL = {
  route: { name: 'Track', params: { trackId: 'loop' } },
  stations: 'none',
  configure: storeSampleTracks,
  arrange: waitForTracks
}

export const scenes = [
  { ...RECORDING, name: 'recording' },
  { ...RECORDING, name: 'paused', act: ({ tap }) => tap('tracks.pause') },
  { ...RECORDING, name: 'enlargedMap', act: ({ tap }) => tap('tracks.enlargeMap') },
  { ...RECORDING, name: 'finish', act: ({ tap }) => tap('tracks.stop') },
  { ...LIST, name: 'saved', configure: storeSampleTracks },
  { ...LIST, name: 'atLimit', configure: services => storeSampleTracks(services, 3) },
  { ...DETAIL, name: 'detail' },
  {
    ...DETAIL,
    name: 'detailLongName',
    route: { name: 'Track', params: { trackId: 'climb' } },
    device: { isMetric: false },
    configure: services => storeSampleTracks(services, 3)
  },
  { ...LIST, name: 'empty' },
  { ...LIST, name: 'permissionDenied', permissions: { location: 'blocked' } },
  { ...LIST, name: 'savedWithoutPermission', permissions: { location: 'blocked' }, configure: storeSampleTracks },
  { ...LIST, name: 'waitingForGps', position: null, act: ({ tap }) => tap('tracks.start') },
  { ...RECORDING, name: 'weakSignal', position: { ...SUMMIT_FIX, speedKmh: null, accuracyM: 85 } },
  { ...RECORDING, name: 'approximateLocation', position: { lat: 37.92, lon: -122.55, accuracyM: 3000 } },
  {
    ...RECORDING,
    name: 'backgroundRefused',
    configure(services) {
      services.background.isStartRefused = true
      return storeRecording(services)
    }
  },
  {
    ...RECORDING,
    name: 'storageFull',
    async configure(services) {
      await storeRecording(services)
      services.storage.isWriteFailing = true
    }
  },
  { ...RECOVERY, name: 'recovered' },
  { ...RECOVERY, name: 'recoveredPaused', configure: services => storeRecording(services, Date.now() - 3 * HOUR_MS) },
  { ...LIST, name: 'loading', configure: configureReads(TRACK_KEY_PATTERN, stallRead) },
  { ...LIST, name: 'unreadable', configure: configureReads(TRACK_KEY_PATTERN, failRead), act: closeStorageDialog },
  { ...LIST, name: 'partlyUnreadable', configure: configureReads(/^track:loop/, failRead), act: closeStorageDialog },
  { ...DETAIL, name: 'detailLoading', configure: configureReads(CHUNK_KEY_PATTERN, stallRead) },
  {
    ...DETAIL,
    name: 'detailUnreadable',
    configure: configureReads(CHUNK_KEY_PATTERN, failRead),
    act: closeStorageDialog
  },
  {
    ...DETAIL,
    name: 'detailIncomplete',
    configure: configureReads(/^track:loop:3/, failRead),
    act: closeStorageDialog
  },
  { ...DETAIL, name: 'detailWithoutPoints', configure: configureFixes({ accuracyM: 200 }) },
  { ...DETAIL, name: 'detailWithoutAltitude', configure: configureFixes({ altitudeM: null, speedKmh: null }) },
  { ...DETAIL, name: 'rename', act: ({ tap }) => tap('tracks.rename') },
  { ...DETAIL, name: 'delete', act: ({ tap }) => tap('tracks.delete.label') },
  {
    ...DETAIL,
    name: 'exportFailed',
    act({ services, tap }) {
      services.files.isWriteFailing = true
      return tap('tracks.export.label')
    }
  }
]

import { selectHasReadFailure } from '.'
import { createFakeStatusSource } from '../../../dev/fakes/device/statusSource'
import { createFakeStorage } from '../../../dev/fakes/device/storage'
import { createTestStore } from '../../../test/support/createTestStore'
import { getInternetPayloads, getMessages, sendText } from '../../../test/support/messages/messagesStore'
import { runDueWork } from '../../../test/support/outbox/outboxStore'
// Installed apps hold these values. A change that fails on them needs a migration, not an edit of this file.
import STORED_VALUE_BY_KEY from '../../../test/support/storage/formatVersion1.json'
import { parseGpx } from '../../../test/support/tracks/parseGpx'
import { getSavedTracks } from '../../../test/support/tracks/trackStore'
import { selectBeaconStatus } from '../beacon'
import { selectFollowedIds } from '../follows'
import { selectDraft } from '../messages'
import { selectEntitlement } from '../premium'
import { selectProfile } from '../profile'
import { selectRfPath, selectTncConfig } from '../tnc'
import { exportTrack } from '../tracks'

describe('storage in format version 1', () => {
  let app
  let state

  beforeEach(async () => {
    const storage = createFakeStorage(Object.entries(STORED_VALUE_BY_KEY))
    const network = createFakeStatusSource(false)
    app = await createTestStore({ services: { storage, network }, permissions: { bluetooth: 'granted' } })
    await runDueWork()
    state = app.store.getState()
  })

  it('has no unreadable key', () => {
    expect(selectHasReadFailure(state)).toBe(false)
  })

  it('restores the settings', () => {
    expect(state.settings).toMatchObject({
      language: 'de',
      theme: 'dark',
      units: 'imperial',
      nearbyRadiusKm: 100,
      notifyMessages: false,
      hasCompletedOnboarding: true
    })
  })

  it('restores the profile', () => {
    expect(selectProfile(state)).toMatchObject({
      callsign: 'Q1ABC',
      ssid: 7,
      passcode: 8337,
      licenseConfirmed: true,
      symbolCode: '>',
      comment: 'SOTA ü',
      beaconMode: 'manual',
      privacyZone: { lat: 47, lon: 11, radiusM: 500 },
      transmitVia: 'both'
    })
  })

  it('restores the follows', () => {
    expect(selectFollowedIds(state)).toEqual(['Q2DEF-9', 'AID 3'])
  })

  it('restores the entitlement', () => {
    expect(selectEntitlement(state)).toEqual({ plan: 'yearly', expiresAt: 1_830_942_000_100 })
  })

  it('restores the TNC and its path', () => {
    expect(selectTncConfig(state)).toEqual({ kind: 'ble', bleDeviceId: '02:00:00:00:00:01', name: 'Mobilinkd TNC4' })
    expect(selectRfPath(state)).toEqual(['WIDE2-1'])
  })

  it('restores the last beacon', () => {
    expect(selectBeaconStatus(state).lastSentBeacon).toMatchObject({ sentAt: 1_799_406_003_100, via: 'both' })
  })

  it('restores the messages', () => {
    expect(getMessages(app.store)).toMatchObject([
      { direction: 'out', text: 'On my way up', status: 'acked' },
      { direction: 'in', text: 'Grüße, 73', isUnread: true },
      { direction: 'out', text: 'On the summit', status: 'sent' }
    ])
  })

  it('restores a draft', () => {
    expect(selectDraft(state, 'Q3GHI')).toBe('QSY to')
  })

  it('continues the message numbers', async () => {
    await sendText(app.store)

    expect(getMessages(app.store).at(-1).msgNo).toBe('3')
  })

  it('continues the RF retries of the queued message', () => {
    expect(app.services.tnc.transmittedLines).toEqual(['Q1ABC-7>APZWDP,WIDE2-1::Q2DEF    :On the summit{2'])
  })

  it('submits the queued message once online', async () => {
    app.services.network.setValue(true)
    await runDueWork()

    expect(getInternetPayloads(app.services)).toEqual([':Q2DEF    :On the summit{2'])
  })

  it('restores the summary of the track', () => {
    expect(getSavedTracks(app)).toMatchObject([{ name: 'Ridge loop', durationMs: 3000, statistics: { pointCount: 3 } }])
  })

  it('exports every point of the track', async () => {
    await app.store.dispatch(exportTrack(getSavedTracks(app)[0].id))

    expect(parseGpx(app.services.files.sharedFiles[0].text).trk.trkseg[0].trkpt).toEqual([
      { lat: '0.000000', lon: '10.000000', ele: '100.0', time: '2027-01-08T11:00:01.100Z' },
      { lat: '0.000090', lon: '10.000000', ele: '101.0', time: '2027-01-08T11:00:02.100Z' },
      { lat: '0.000180', lon: '10.000000', ele: '102.0', time: '2027-01-08T11:00:03.100Z' }
    ])
  })
})

import { saveIdentity, selectBeaconMode } from '.'
import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import { BEACON_PERMISSIONS, emitFixes } from '../../../test/support/beacon/beaconStore'
import { createTestStore, OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { getInternetPayloads, getRfPayloads, sendText } from '../../../test/support/messages/messagesStore'

describe('an operator with the default settings, every permission and a TNC', () => {
  let app

  beforeEach(async () => {
    app = await createTestStore({ profile: OPERATOR_PROFILE, permissions: BEACON_PERMISSIONS })
    await connectFakeTnc(app.store)
  })

  it('transmits nothing during a drive', async () => {
    await emitFixes(app, 120, { speedKmh: 80, courseDeg: 90 })

    expect([...getInternetPayloads(app.services), ...getRfPayloads(app.services)]).toEqual([])
  })

  it('sends a message over the internet only', async () => {
    await sendText(app.store)

    expect(getInternetPayloads(app.services)).toEqual([':Q2DEF    :hello{1'])
    expect(getRfPayloads(app.services)).toEqual([])
  })
})

describe('saveIdentity', () => {
  it.each([
    [{ callsign: 'Q1ABC', ssid: 9 }, 'smart'],
    [{ callsign: 'Q9XYZ', ssid: 7 }, 'off']
  ])('with %j turns smart mode into %s', async (identity, expectedMode) => {
    const { store } = await createTestStore({ profile: { ...OPERATOR_PROFILE, beaconMode: 'smart' } })

    store.dispatch(saveIdentity(identity))

    expect(selectBeaconMode(store.getState())).toBe(expectedMode)
  })
})

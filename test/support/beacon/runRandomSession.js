import { computePasscode } from '@widepath/aprs'
import fc from 'fast-check'

import { BEACON_PERMISSIONS, emitFixes, START_ZONE } from './beaconStore'
import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import { sendManualBeacon, setAutoBeacon } from '../../../src/store/beacon'
import { checkPermissions } from '../../../src/store/permissions'
import { selectProfile, updateProfile } from '../../../src/store/profile'
import { createTestStore, OPERATOR_PROFILE, restartTestStore } from '../createTestStore'
import { queueMessage } from '../outbox/outboxStore'

const OTHER_OPERATOR_PROFILE = {
  callsign: 'Q2XYZ',
  ssid: 9,
  passcode: computePasscode('Q2XYZ'),
  licenseConfirmed: true
}

const PROFILE_CHANGES = [
  OPERATOR_PROFILE,
  { ...OPERATOR_PROFILE, ssid: 5 },
  OTHER_OPERATOR_PROFILE,
  { ...OTHER_OPERATOR_PROFILE, ssid: 8 },
  { callsign: null },
  { licenseConfirmed: false },
  { passcode: 1 },
  { privacyZone: START_ZONE },
  { privacyZone: null },
  ...['off', 'manual', 'interval', 'smart'].map(beaconMode => ({ beaconMode })),
  ...['internet', 'rf', 'both'].map(transmitVia => ({ transmitVia }))
]

// The first two latitudes are inside START_ZONE.
const MOVEMENT = fc.record({
  durationSec: fc.integer({ min: 1, max: 25 }),
  lat: fc.constantFrom(48.5, 48.504, 48.51, 48.6),
  speedKmh: fc.constantFrom(null, 0, 30, 100),
  courseDeg: fc.constantFrom(null, 10, 190),
  accuracyM: fc.constantFrom(5, 20, 40, 150)
})
const MOSTLY_TRUE = fc.constantFrom(true, true, true, false)
const PERMISSION_CHANGE = fc.record({
  name: fc.constantFrom(...Object.keys(BEACON_PERMISSIONS)),
  isGranted: MOSTLY_TRUE
})

/** Appends each line to `transmissions` when it is transmitted, with the profile at that time. */
function recordTransmissions({ store, services: { outbox, tnc } }, transmissions) {
  const recordLine = (path, line) =>
    transmissions.push({ path, line, sentAt: Date.now(), profile: selectProfile(store.getState()) })
  const { submitItem } = outbox

  tnc.transmittedLines.push = line => recordLine('rf', line)
  outbox.submitItem = item => {
    const isNewItem = !outbox.hasItem(item.id)
    const whenSubmitted = submitItem(item)
    if (isNewItem) recordLine('internet', outbox.getSubmittedLines().at(-1))
    return whenSubmitted
  }
}

function setPermission({ app }, { name, isGranted }) {
  app.services.permissions.setStatus(name, isGranted ? 'granted' : 'blocked')
  return app.store.dispatch(checkPermissions())
}

async function setTncReachable({ app }, isReachable) {
  app.services.tnc.connectErrorCode = isReachable ? null : 'deviceUnreachable'
  if (isReachable) await connectFakeTnc(app.store)
  else app.services.tnc.dropLink()
}

async function restartApp(session) {
  const { permissions } = session.app.services
  session.app = await restartTestStore(session.app, { services: { permissions } })
  recordTransmissions(session.app, session.transmissions)
}

// The result is not awaited, so that the following steps happen while the beacon waits for a fix.
function requestManualBeacon({ app }) {
  app.store.dispatch(sendManualBeacon())
}

const defineStep = (weight, parameterArbitrary, runStep) => ({
  weight,
  arbitrary: parameterArbitrary.map(parameter => session => runStep(session, parameter))
})

const STEP = fc.oneof(
  defineStep(10, MOVEMENT, ({ app }, { durationSec, ...fixFields }) => emitFixes(app, durationSec, fixFields)),
  defineStep(5, fc.constantFrom(...PROFILE_CHANGES), ({ app }, changes) => app.store.dispatch(updateProfile(changes))),
  defineStep(5, fc.constant(null), requestManualBeacon),
  defineStep(2, fc.constantFrom(1, 500, 40_000), (_session, durationMs) => jest.advanceTimersByTimeAsync(durationMs)),
  defineStep(2, MOSTLY_TRUE, ({ app }, isConnected) => app.services.network.setValue(isConnected)),
  defineStep(2, MOSTLY_TRUE, setTncReachable),
  defineStep(1, MOSTLY_TRUE, ({ app }, isForeground) => app.services.appState.setValue(isForeground)),
  defineStep(1, MOSTLY_TRUE, ({ app }, isOn) => app.store.dispatch(setAutoBeacon(isOn))),
  defineStep(1, PERMISSION_CHANGE, setPermission),
  defineStep(1, fc.integer({ min: 1, max: 99_999 }), ({ app }, msgNo) => queueMessage(app.store, String(msgNo))),
  defineStep(1, fc.constant(null), restartApp)
)

/** Runs `stepCount` random user and device events, and resolves with every `{ path, line, sentAt, profile }` sent. */
export async function runRandomSession({ seed, stepCount }) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) })
  const profile = { intervalSec: 30, smartFastRateSec: 15, hasDeclinedPrivacyZone: true }
  const session = { app: await createTestStore({ profile, permissions: BEACON_PERMISSIONS }), transmissions: [] }
  recordTransmissions(session.app, session.transmissions)

  for (const runStep of fc.sample(STEP, { seed, numRuns: stepCount, unbiased: true })) await runStep(session)
  return session.transmissions
}

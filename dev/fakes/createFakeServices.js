import { PROTOCOL_TIMING } from '@widepath/domain'

import { createFakeAuth } from './auth.js'
import { createFakeBilling } from './billing.js'
import { createFakeCarHost } from './car.js'
import { createFakeCrashReporter } from './crashReporter.js'
import { createFakeBackground } from './device/background.js'
import { createFakeDevice } from './device/device.js'
import { createFakeLocation } from './device/location.js'
import { createFakePermissions } from './device/permissions.js'
import { createFakeStatusSource } from './device/statusSource.js'
import { createFakeStorage } from './device/storage.js'
import { createFakeErrorSource } from './errors.js'
import { createFakeFiles } from './files.js'
import { createFakeInbox } from './inbox.js'
import { createFakeNotifications } from './notifications.js'
import { createFakeOutbox } from './outbox.js'
import { createFakePush } from './push.js'
import { createFakeStationFeed } from './stationFeed.js'
import { createFakeTncTransports } from './tnc.js'

/** Returns an in-memory fake of every service except `map`, whose stand-in depends on the renderer. */
export function createFakeServices({ permissions, position, device } = {}) {
  return {
    appState: createFakeStatusSource(true),
    auth: createFakeAuth(),
    background: createFakeBackground(),
    billing: createFakeBilling(),
    car: createFakeCarHost(),
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(device),
    errors: createFakeErrorSource(),
    files: createFakeFiles(),
    inbox: createFakeInbox(),
    links: { privacyUrl: 'https://widepath.example/privacy', termsUrl: 'https://widepath.example/terms' },
    location: createFakeLocation(position),
    network: createFakeStatusSource(true),
    notifications: createFakeNotifications(),
    outbox: createFakeOutbox(),
    permissions: createFakePermissions(permissions),
    push: createFakePush(),
    stationFeed: createFakeStationFeed(),
    storage: createFakeStorage(),
    timing: PROTOCOL_TIMING,
    tnc: createFakeTncTransports()
  }
}

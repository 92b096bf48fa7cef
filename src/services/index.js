import { PROTOCOL_TIMING } from '@widepath/domain'

import { createBilling } from './billing'
import { buildConfig } from './buildConfig'
import { createCarHost } from './car'
import { createDeviceServices } from './device'
import { createErrorSource } from './errors'
import { createFiles } from './files'
import { createFirebaseServices } from './firebase'
import { createMapService } from './map'
import { createNotifications } from './notifications'
import { createPush } from './push'
import { createTncTransports } from './tnc'

export { assertCompleteBuildConfig, buildConfig } from './buildConfig'
export { connectFirebase } from './firebase'
export { createAuthPersistence } from './firebase/createAuthPersistence'

/** Creates every production adapter. `firebase` is the result of connectFirebase. */
export function createServices(firebase) {
  return {
    ...createDeviceServices(),
    ...createFirebaseServices(firebase),
    billing: createBilling(),
    car: createCarHost(),
    errors: createErrorSource(),
    files: createFiles(),
    links: buildConfig.links,
    map: createMapService({ accessToken: buildConfig.mapboxAccessToken }),
    notifications: createNotifications(),
    push: createPush(),
    timing: PROTOCOL_TIMING,
    tnc: createTncTransports()
  }
}

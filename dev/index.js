import { AppRegistry, NativeModules } from 'react-native'

import appManifest from '../app.json'
import { connectEmulators } from './connectEmulators.js'
import { DEV_BACKEND_SETTINGS } from './devSettings.js'
import { createAuthPersistence, createServices } from '../src/services'
import { startApp } from '../src/startApp'
import { createFakeBilling } from './fakes/billing.js'
import { createFakePush } from './fakes/push.js'

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL)

const { firebase } = connectEmulators(
  { ...DEV_BACKEND_SETTINGS, host: hostname },
  { authPersistence: createAuthPersistence() }
)
const services = createServices(firebase)
const billing = createFakeBilling({ storage: services.storage })
const { App } = startApp({ ...services, billing, push: createFakePush() })

AppRegistry.registerComponent(appManifest.name, () => App)

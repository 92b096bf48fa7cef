import { AppRegistry } from 'react-native'

import appManifest from './app.json'
import {
  assertCompleteBuildConfig,
  buildConfig,
  connectFirebase,
  createAuthPersistence,
  createServices
} from './src/services'
import { startApp } from './src/startApp'

assertCompleteBuildConfig()

const firebase = connectFirebase({
  firebaseOptions: buildConfig.firebaseOptions,
  authPersistence: createAuthPersistence()
})
const { App } = startApp(createServices(firebase))

AppRegistry.registerComponent(appManifest.name, () => App)

import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore'
import { connectFunctionsEmulator } from 'firebase/functions'

import { connectFirebase, createFirebaseServices } from '../src/services/firebase/index.js'

/** Returns `{ firebase, services }`: SDK instances connected to the emulators, and the production adapters on them. */
export function connectEmulators(backendSettings, { authPersistence, appName } = {}) {
  const { projectId, host, authPort, firestorePort, functionsPort } = backendSettings
  const firebase = connectFirebase({ firebaseOptions: { projectId, apiKey: 'emulator' }, authPersistence, appName })
  connectAuthEmulator(firebase.auth, `http://${host}:${authPort}`, { disableWarnings: true })
  connectFirestoreEmulator(firebase.firestore, host, firestorePort)
  connectFunctionsEmulator(firebase.functions, host, functionsPort)
  return { firebase, services: createFirebaseServices(firebase) }
}

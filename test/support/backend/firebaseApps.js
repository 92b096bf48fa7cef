import { deleteApp, getApps, initializeApp } from 'firebase/app'
import { connectAuthEmulator, getAuth } from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore'
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions'
import * as adminApp from 'firebase-admin/app'
import * as adminFirestore from 'firebase-admin/firestore'
import { randomUUID } from 'node:crypto'

import { getBackendSettings } from './backendSettings.js'
import { connectAdminApp } from '../../../dev/scripts/backend/connectAdminApp.js'

let defaultAdminApp

/** Returns the id of an empty Firestore project that has the security rules and that no Cloud Function observes. */
export function createIsolatedProjectId() {
  return `demo-${randomUUID().slice(0, 8)}`
}

/** Returns the Admin SDK's Firestore of the running functions. The first call initializes the default Admin app. */
export function getAdminFirestore() {
  defaultAdminApp ??= connectAdminApp(getBackendSettings())
  return adminFirestore.getFirestore(defaultAdminApp)
}

/** Returns the Admin SDK's Firestore of `projectId`, by default a new isolated project. */
export function createAdminFirestore(projectId = createIsolatedProjectId()) {
  return adminFirestore.getFirestore(connectAdminApp({ ...getBackendSettings(), projectId }, randomUUID()))
}

/** Creates a signed-out client SDK app. With `mockUserToken` (`{ sub, ...claims }`), Firestore rules see that user. */
export function createClientApp({ projectId = getBackendSettings().projectId, mockUserToken } = {}) {
  const { host, authPort, firestorePort, functionsPort } = getBackendSettings()
  const app = initializeApp({ projectId, apiKey: 'emulator' }, randomUUID())
  const auth = getAuth(app)
  const firestore = getFirestore(app)
  const functions = getFunctions(app)
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true })
  connectFirestoreEmulator(firestore, host, firestorePort, { mockUserToken })
  connectFunctionsEmulator(functions, host, functionsPort)
  return { app, auth, firestore, functions }
}

/** Closes every client and Admin app of the test file, whose connections would keep Jest from exiting. */
export async function deleteFirebaseApps() {
  await Promise.all(getApps().map(app => deleteApp(app)))
  for (const app of adminApp.getApps()) {
    await adminFirestore.getFirestore(app).terminate()
    await adminApp.deleteApp(app)
  }
}

import { initializeApp } from 'firebase-admin/app'

/** Initializes an Admin SDK app on the emulators of `settings`: the default app unless `appName` is given. */
export function connectAdminApp({ projectId, host, authPort, firestorePort, tasksPort }, appName) {
  // The Admin SDK reads emulator addresses from the environment only.
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${authPort}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${firestorePort}`,
    CLOUD_TASKS_EMULATOR_HOST: `${host}:${tasksPort}`
  })
  // Without serviceAccountId, enqueueing a task queries the cloud metadata server.
  return initializeApp({ projectId, serviceAccountId: `emulator@${projectId}.iam.gserviceaccount.com` }, appName)
}

import { initializeApp } from 'firebase-admin/app'

import { getAdminEnvironment } from './environment.js'

/** Initializes an Admin SDK app on the emulators of `settings`: the default app unless `appName` is given. */
export function connectAdminApp(settings, appName) {
  const { projectId } = settings
  Object.assign(process.env, getAdminEnvironment(settings))
  // Without serviceAccountId, enqueueing a task queries the cloud metadata server.
  return initializeApp({ projectId, serviceAccountId: `emulator@${projectId}.iam.gserviceaccount.com` }, appName)
}

/** Returns the variables that connect the Admin SDK to the emulators. It has no options for their addresses. */
export function getAdminEnvironment({ host, authPort, firestorePort, tasksPort }) {
  return {
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${authPort}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${firestorePort}`,
    CLOUD_TASKS_EMULATOR_HOST: `${host}:${tasksPort}`
  }
}

/** Returns the variables that dev/functions/index.js needs. */
export function getFunctionsEnvironment(settings) {
  return {
    ...getAdminEnvironment(settings),
    GCLOUD_PROJECT: settings.projectId,
    WIDEPATH_SIMULATOR_PORT: String(settings.aprsIsPort),
    WIDEPATH_TIME_SCALE: String(settings.timeScale)
  }
}

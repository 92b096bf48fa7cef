import path from 'node:path'

/** Returns the firebase.json of one emulator suite, to be stored in `configDirectory`. */
export function buildEmulatorConfig(settings, configDirectory) {
  const { host } = settings
  return {
    firestore: { rules: path.resolve('firestore.rules') },
    // The CLI joins `source` to the directory of firebase.json, so it cannot be absolute.
    functions: { source: path.relative(configDirectory, path.resolve('dev/functions')) },
    emulators: {
      auth: { host, port: settings.authPort },
      firestore: { host, port: settings.firestorePort, websocketPort: settings.websocketPort },
      functions: { host, port: settings.functionsPort },
      tasks: { host, port: settings.tasksPort },
      eventarc: { host, port: settings.eventarcPort },
      hub: { host, port: settings.hubPort },
      logging: { host, port: settings.loggingPort },
      ui: { enabled: false },
      // Tests isolate their data under further project ids.
      singleProjectMode: false
    }
  }
}

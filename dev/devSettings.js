/** Addresses of the backend that `npm run dev` starts. Phone code imports this file, so it has no Node imports. */
export const DEV_BACKEND_PORTS = {
  authPort: 9099,
  firestorePort: 8080,
  functionsPort: 5001,
  aprsIsPort: 14580,
  kissPort: 8001,
  controlPort: 8002
}

export const DEV_BACKEND_SETTINGS = {
  projectId: 'demo-widepath',
  host: '127.0.0.1',
  ...DEV_BACKEND_PORTS,
  timeScale: 1
}

export const METRO_PORT = 8081
export const PREVIEW_PORT = 8090

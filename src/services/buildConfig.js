import Config from 'react-native-config'

const REQUIRED_VARIABLE_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'MAPBOX_ACCESS_TOKEN',
  'PRIVACY_POLICY_URL',
  'TERMS_URL'
]

/** The values of the .env file at build time. */
export const buildConfig = {
  firebaseOptions: {
    apiKey: Config.FIREBASE_API_KEY,
    projectId: Config.FIREBASE_PROJECT_ID,
    appId: Config.FIREBASE_APP_ID
  },
  mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN,
  links: { privacyUrl: Config.PRIVACY_POLICY_URL, termsUrl: Config.TERMS_URL }
}

export function assertCompleteBuildConfig() {
  const missingNames = REQUIRED_VARIABLE_NAMES.filter(name => !Config[name])
  if (missingNames.length > 0) {
    throw new Error(`The .env file of this build has no value for ${missingNames.join(', ')}`)
  }
}

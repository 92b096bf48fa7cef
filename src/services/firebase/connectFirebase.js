import { initializeApp } from 'firebase/app'
import { initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore'
import { getFunctions } from 'firebase/functions'

/** Returns the Firebase SDK instances. `authPersistence` is a parameter because each platform exports its own. */
export function connectFirebase({ firebaseOptions, authPersistence, appName }) {
  const app = initializeApp(firebaseOptions, appName)
  const auth = initializeAuth(app, { persistence: authPersistence })
  return { app, auth, firestore: getFirestore(app), functions: getFunctions(app) }
}

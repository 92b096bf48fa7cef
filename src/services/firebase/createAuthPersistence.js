import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { getReactNativePersistence } from 'firebase/auth'

/** Without this, the Firebase SDK keeps the sign-in in memory only. */
export function createAuthPersistence() {
  return getReactNativePersistence(createAsyncStorage('firebase-auth'))
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

const DATABASE_NAME = 'widepath'

export function createStorageService() {
  return createAsyncStorage(DATABASE_NAME)
}

import { getStoredState, persistReducer } from 'redux-persist'

import { assertFormatVersion, STORAGE_FORMAT_VERSION } from './createGuardedStorage'

const KEY_PREFIX = 'persist:'

/** Returns the reducer of `slice`, persisted under its own key. `persistOptions` are redux-persist's options. */
export function persistSlice(slice, persistOptions, guardedStorage) {
  const readSliceState = config =>
    guardedStorage.guardRead(KEY_PREFIX + slice.name, async () => {
      const storedState = await getStoredState(config)
      if (storedState) assertFormatVersion(storedState._persist?.version)
      return storedState
    })

  return persistReducer(
    {
      key: slice.name,
      keyPrefix: KEY_PREFIX,
      version: STORAGE_FORMAT_VERSION,
      storage: guardedStorage,
      getStoredState: readSliceState,
      // After its default timeout of 5 s, redux-persist overwrites the stored state with the initial state.
      timeout: 0,
      ...persistOptions
    },
    slice.reducer
  )
}

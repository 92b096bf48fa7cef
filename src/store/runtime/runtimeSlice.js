import { createAction, createSlice } from '@reduxjs/toolkit'

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { areEffectsStarted: false, isForeground: false, isCarConnected: false, requestedRoute: null },
  reducers: {
    startEffects(state) {
      state.areEffectsStarted = true
    },
    stopEffects(state) {
      state.areEffectsStarted = false
    },
    setIsForeground(state, { payload: isForeground }) {
      state.isForeground = isForeground
    },
    setIsCarConnected(state, { payload: isCarConnected }) {
      state.isCarConnected = isCarConnected
    },
    /** Opens the route `{ name, params }` as soon as the navigator is mounted. For callers outside React. */
    requestRoute(state, { payload: route }) {
      state.requestedRoute = route
    },
    clearRequestedRoute(state) {
      state.requestedRoute = null
    }
  }
})

export const { startEffects, stopEffects, setIsForeground, setIsCarConnected, requestRoute, clearRequestedRoute } =
  runtimeSlice.actions

/** Evaluates every scheduled deadline. Dispatched on native events, because timers can stop in the background. */
export const checkDeadlines = createAction('runtime/checkDeadlines')

/** Passes an unexpected Error to the crash reporter. */
export const reportError = createAction('runtime/reportError')

export const selectAreEffectsStarted = state => state.runtime.areEffectsStarted
export const selectIsForeground = state => state.runtime.isForeground
export const selectIsCarConnected = state => state.runtime.isCarConnected
export const selectHasVisibleScreen = state => state.runtime.isForeground || state.runtime.isCarConnected
export const selectRequestedRoute = state => state.runtime.requestedRoute

import { HOME_POSITION } from './presets.js'

export const PHONE_STATE_KEY = 'phone'

const INITIAL_STATE = {
  permissions: {},
  position: HOME_POSITION,
  driveDistanceKm: null,
  isConnected: true
}

/** What a phone keeps outside the app, and therefore across the app's restarts. */
export function createPhoneState() {
  const subscribers = new Set()
  const storedState = JSON.parse(localStorage.getItem(PHONE_STATE_KEY))
  let state = { ...INITIAL_STATE, ...storedState, isForeground: true }

  return {
    getState: () => state,

    updateState(changes) {
      state = { ...state, ...changes }
      localStorage.setItem(PHONE_STATE_KEY, JSON.stringify(state))
      subscribers.forEach(onChange => onChange())
    },

    subscribe(onChange) {
      subscribers.add(onChange)
      return () => subscribers.delete(onChange)
    }
  }
}

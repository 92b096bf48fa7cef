import { DAY_MS } from './durations.js'

export const FREE_PLAN_LIMITS = {
  maxFollowCount: 5,
  maxTrackCount: 3,
  historyDurationMs: DAY_MS,
  hasTelemetryCharts: false
}

export const PREMIUM_PLAN_LIMITS = {
  maxFollowCount: Infinity,
  maxTrackCount: Infinity,
  historyDurationMs: 7 * DAY_MS,
  hasTelemetryCharts: true
}

/** The bundle id on the App Store and the package name on Google Play. */
export const APPLICATION_ID = 'app.widepath'

/** The subscription product of each plan. Both stores use the same ids. */
export const PRODUCT_IDS = {
  yearly: 'app.widepath.premium.yearly',
  monthly: 'app.widepath.premium.monthly'
}

/** Returns 'yearly' or 'monthly', or null for a product that is not a premium plan. */
export function findPlanByProductId(productId) {
  return Object.keys(PRODUCT_IDS).find(plan => PRODUCT_IDS[plan] === productId) ?? null
}

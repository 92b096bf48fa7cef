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

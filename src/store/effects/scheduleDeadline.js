import { HOUR_MS } from '@widepath/domain'

import { checkDeadlines, selectAreEffectsStarted, stopEffects } from '../runtime'
import { watchSelector } from './watchSelector'

// setTimeout overflows above 24.8 days, so a distant deadline is approached in steps.
const MAX_TIMER_DELAY_MS = HOUR_MS

/**
 * Calls `onDeadline(listenerApi)` once the phone's clock reaches `selectDeadlineAt(state)`; null means no deadline.
 * `onDeadline` must change the deadline synchronously, or the next `checkDeadlines` action calls it again.
 *
 * Setting the clock back postpones a deadline. One that ends a short wait passes `isDueOnClockRollback` to avoid that.
 */
export function scheduleDeadline(startListening, { selectDeadlineAt, onDeadline, isDueOnClockRollback = false }) {
  let timerId
  let scheduledAt = 0

  function startTimer(deadlineAt, listenerApi) {
    clearTimeout(timerId)
    if (deadlineAt === null) return
    const delayMs = Math.min(Math.max(deadlineAt - Date.now(), 0), MAX_TIMER_DELAY_MS)
    timerId = setTimeout(() => listenerApi.dispatch(checkDeadlines()), delayMs)
  }

  function handleDeadlineChange(deadlineAt, listenerApi) {
    scheduledAt = Date.now()
    startTimer(deadlineAt, listenerApi)
  }

  function isDue(deadlineAt) {
    if (deadlineAt === null) return false
    return deadlineAt <= Date.now() || (isDueOnClockRollback && Date.now() < scheduledAt)
  }

  function evaluateDeadline(_action, listenerApi) {
    const state = listenerApi.getState()
    const deadlineAt = selectAreEffectsStarted(state) ? selectDeadlineAt(state) : null
    return isDue(deadlineAt) ? onDeadline(listenerApi) : startTimer(deadlineAt, listenerApi)
  }

  watchSelector(startListening, selectDeadlineAt, handleDeadlineChange)
  startListening({ actionCreator: checkDeadlines, effect: evaluateDeadline })
  startListening({ actionCreator: stopEffects, effect: () => clearTimeout(timerId) })
}

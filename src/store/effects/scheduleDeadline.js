import { HOUR_MS } from '@widepath/domain'

import { checkDeadlines, selectAreEffectsStarted, stopEffects } from '../runtime'
import { watchSelector } from './watchSelector'

// setTimeout overflows above 24.8 days, so a distant deadline is approached in steps.
const MAX_TIMER_DELAY_MS = HOUR_MS

/**
 * Calls `onDeadline(listenerApi)` once the phone's clock reaches `selectDeadlineAt(state)`; null means no deadline.
 * `onDeadline` must change the deadline synchronously, or the next `checkDeadlines` action calls it again.
 */
export function scheduleDeadline(startListening, { selectDeadlineAt, onDeadline }) {
  let timerId

  function startTimer(deadlineAt, listenerApi) {
    clearTimeout(timerId)
    if (deadlineAt === null) return
    const delayMs = Math.min(Math.max(deadlineAt - Date.now(), 0), MAX_TIMER_DELAY_MS)
    timerId = setTimeout(() => listenerApi.dispatch(checkDeadlines()), delayMs)
  }

  function evaluateDeadline(_action, listenerApi) {
    const state = listenerApi.getState()
    const deadlineAt = selectAreEffectsStarted(state) ? selectDeadlineAt(state) : null
    const isDue = deadlineAt !== null && deadlineAt <= Date.now()
    return isDue ? onDeadline(listenerApi) : startTimer(deadlineAt, listenerApi)
  }

  watchSelector(startListening, selectDeadlineAt, startTimer)
  startListening({ actionCreator: checkDeadlines, effect: evaluateDeadline })
  startListening({ actionCreator: stopEffects, effect: () => clearTimeout(timerId) })
}

import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'

import { scheduleDeadline, subscribeWithBackoff, syncSubscriptions, watchSelector } from '.'
import { checkDeadlines, runtimeSlice, startEffects, stopEffects } from '../runtime'

const setValue = value => ({ type: 'setValue', payload: value })
const selectValue = state => state.value

function createValueStore(initialValue, registerListeners) {
  const listenerMiddleware = createListenerMiddleware()
  registerListeners(listenerMiddleware.startListening)
  const store = configureStore({
    reducer: {
      runtime: runtimeSlice.reducer,
      value: (value = initialValue, action) => (action.type === 'setValue' ? action.payload : value)
    },
    middleware: () => [listenerMiddleware.middleware]
  })
  store.dispatch(startEffects())
  return store
}

describe('watchSelector', () => {
  it('reports the initial value and each shallow change', () => {
    const values = []
    const store = createValueStore(['a'], startListening =>
      watchSelector(startListening, selectValue, value => values.push(value))
    )

    store.dispatch(setValue(['a']))
    store.dispatch(setValue(['b']))

    expect(values).toEqual([['a'], ['b']])
  })
})

describe('syncSubscriptions', () => {
  function createSubscriptionStore(initialKeys, onSubscribe) {
    const events = []
    function subscribe(key, listenerApi) {
      events.push(`open ${key}`)
      onSubscribe?.(listenerApi)
      return () => events.push(`close ${key}`)
    }
    const store = createValueStore(initialKeys, startListening =>
      syncSubscriptions(startListening, { selectKeys: selectValue, subscribe })
    )
    return { store, events }
  }

  it('keeps the subscriptions whose keys are unchanged', () => {
    const { store, events } = createSubscriptionStore(['a', 'b'])

    store.dispatch(setValue(['b', 'c']))

    expect(events).toEqual(['open a', 'open b', 'close a', 'open c'])
  })

  it('closes a subscription that removes its own key while opening', () => {
    const { events } = createSubscriptionStore(['a'], ({ dispatch }) => dispatch(setValue([])))

    expect(events).toEqual(['open a', 'close a'])
  })

  it('closes every subscription when effects stop', () => {
    const { store, events } = createSubscriptionStore(['a'])

    store.dispatch(stopEffects())

    expect(events).toEqual(['open a', 'close a'])
  })
})

describe('scheduleDeadline', () => {
  function createDeadlineStore(delayMs, options) {
    const onDeadline = jest.fn(({ dispatch }) => dispatch(setValue(null)))
    const store = createValueStore(Date.now() + delayMs, startListening =>
      scheduleDeadline(startListening, { selectDeadlineAt: selectValue, onDeadline, ...options })
    )
    return { store, onDeadline }
  }

  it.each([
    [4999, 0],
    [5000, 1]
  ])('has fired a 5 s deadline after %i ms %i times', (elapsedMs, expectedCallCount) => {
    const { onDeadline } = createDeadlineStore(5000)

    jest.advanceTimersByTime(elapsedMs)

    expect(onDeadline).toHaveBeenCalledTimes(expectedCallCount)
  })

  it('fires on checkDeadlines while timers are stopped', () => {
    const { store, onDeadline } = createDeadlineStore(5000)

    jest.setSystemTime(Date.now() + 5000)
    store.dispatch(checkDeadlines())

    expect(onDeadline).toHaveBeenCalledTimes(1)
  })

  it.each([
    [false, 0],
    [true, 1]
  ])('with isDueOnClockRollback %s fires %i times after the clock is set back', (isDueOnClockRollback, callCount) => {
    const { onDeadline } = createDeadlineStore(5000, { isDueOnClockRollback })

    jest.setSystemTime(Date.now() - 3_600_000)
    jest.advanceTimersByTime(5000)

    expect(onDeadline).toHaveBeenCalledTimes(callCount)
  })

  it('fires a deadline beyond the range of setTimeout', () => {
    const thirtyDaysMs = 2_592_000_000
    const { onDeadline } = createDeadlineStore(thirtyDaysMs)

    jest.advanceTimersByTime(thirtyDaysMs)

    expect(onDeadline).toHaveBeenCalledTimes(1)
  })
})

describe('subscribeWithBackoff', () => {
  function openListener() {
    const subscribe = jest.fn(() => jest.fn())
    const unsubscribe = subscribeWithBackoff(subscribe, { onChange: jest.fn() })
    const getListener = () => subscribe.mock.lastCall[0]
    function measureRetryDelayMs() {
      const failedAt = Date.now()
      getListener().onError(new Error('unavailable'))
      jest.advanceTimersToNextTimer()
      return Date.now() - failedAt
    }
    return { subscribe, unsubscribe, getListener, measureRetryDelayMs }
  }

  it('resubscribes after 2, 4, 8… up to 60 s', () => {
    const { measureRetryDelayMs } = openListener()

    expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000])
  })

  it('resets the delay after a snapshot from the server', () => {
    const { getListener, measureRetryDelayMs } = openListener()
    measureRetryDelayMs()

    getListener().onChange({ isFromCache: false })

    expect(measureRetryDelayMs()).toBe(2000)
  })

  it('does not resubscribe after unsubscribing', () => {
    const { subscribe, unsubscribe, getListener } = openListener()
    getListener().onError(new Error('unavailable'))

    unsubscribe()
    jest.advanceTimersByTime(60_000)

    expect(subscribe).toHaveBeenCalledTimes(1)
  })
})

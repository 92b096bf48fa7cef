import { createFakeErrorSource } from '../../dev/fakes/errors'
import { createErrorSource } from '../../src/services/errors'

const ERROR = new Error('test failure')

function setUpAdapter() {
  const { ErrorUtils } = globalThis
  const defaultHandler = jest.fn()
  const enablePromiseRejectionTracker = jest.fn()
  ErrorUtils.setGlobalHandler(defaultHandler)
  globalThis.HermesInternal = { enablePromiseRejectionTracker }

  const driver = {
    emitFatalError: error => ErrorUtils.reportFatalError(error),
    emitUnhandledRejection(error) {
      const [trackerOptions] = enablePromiseRejectionTracker.mock.lastCall
      trackerOptions.onUnhandled(0, error)
    }
  }
  return { errors: createErrorSource(), driver, defaultHandler }
}

function setUpFake() {
  const errors = createFakeErrorSource()
  return { errors, driver: errors }
}

beforeEach(() => jest.useFakeTimers())

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake]
])('error source contract: %s', (_name, setUp) => {
  it.each([
    ['emitFatalError', { origin: 'uncaughtError', isFatal: true }],
    ['emitUnhandledRejection', { origin: 'unhandledRejection', isFatal: false }]
  ])('reports %s as %j', (methodName, expected) => {
    const { errors, driver } = setUp()
    const onError = jest.fn()
    errors.subscribe(onError)

    driver[methodName](ERROR)

    expect(onError.mock.calls).toEqual([[{ error: ERROR, ...expected }]])
  })

  it('reports nothing after unsubscribing', () => {
    const { errors, driver } = setUp()
    const onError = jest.fn()
    const unsubscribe = errors.subscribe(onError)

    unsubscribe()
    driver.emitFatalError(ERROR)
    driver.emitUnhandledRejection(ERROR)

    expect(onError).not.toHaveBeenCalled()
  })
})

describe('error source adapter', () => {
  it.each([
    { subscriberDurationMs: 500, expectedDelayMs: 500 },
    { subscriberDurationMs: 60_000, expectedDelayMs: 2000 }
  ])(
    'delays termination by $expectedDelayMs ms for a subscriber that takes $subscriberDurationMs ms',
    async ({ subscriberDurationMs, expectedDelayMs }) => {
      const { errors, driver, defaultHandler } = setUpAdapter()
      errors.subscribe(() => new Promise(resolve => setTimeout(resolve, subscriberDurationMs)))

      driver.emitFatalError(ERROR)

      await jest.advanceTimersByTimeAsync(expectedDelayMs - 1)
      expect(defaultHandler).not.toHaveBeenCalled()
      await jest.advanceTimersByTimeAsync(1)
      expect(defaultHandler.mock.calls).toEqual([[ERROR, true]])
    }
  )

  it('terminates even when the subscriber throws', async () => {
    const { errors, driver, defaultHandler } = setUpAdapter()
    errors.subscribe(() => Promise.reject(new Error('subscriber failure')))

    driver.emitFatalError(ERROR)
    await jest.advanceTimersByTimeAsync(0)

    expect(defaultHandler).toHaveBeenLastCalledWith(ERROR, true)
  })

  it("passes an unhandled rejection to React Native's handler as non-fatal", () => {
    const { errors, driver, defaultHandler } = setUpAdapter()
    errors.subscribe(jest.fn())

    driver.emitUnhandledRejection(ERROR)

    expect(defaultHandler.mock.calls).toEqual([[ERROR, false]])
  })
})

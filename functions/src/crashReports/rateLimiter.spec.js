import { HOUR_MS } from '@widepath/domain'

import { createRateLimiter } from './rateLimiter.js'

function createUsedRateLimiter({ clientCount, countPerClient }) {
  const rateLimiter = createRateLimiter()
  for (let index = 0; index < clientCount * countPerClient; index++) {
    rateLimiter.consumeQuota(`client-${index % clientCount}`)
  }
  return rateLimiter
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('crash report rate limiter', () => {
  it("refuses a client's 21st report in an hour", () => {
    const rateLimiter = createUsedRateLimiter({ clientCount: 1, countPerClient: 20 })

    expect(() => rateLimiter.consumeQuota('client-0')).toThrow('limited to 20 per hour per client')
  })

  it('accepts a report from another client', () => {
    const rateLimiter = createUsedRateLimiter({ clientCount: 1, countPerClient: 20 })

    expect(() => rateLimiter.consumeQuota('client-1')).not.toThrow()
  })

  it('refuses the 1,001st report in an hour from any client', () => {
    const rateLimiter = createUsedRateLimiter({ clientCount: 100, countPerClient: 10 })

    expect(() => rateLimiter.consumeQuota('client-100')).toThrow('limited to 1000 per hour')
  })

  it('resets both limits after an hour', () => {
    const rateLimiter = createUsedRateLimiter({ clientCount: 50, countPerClient: 20 })

    jest.advanceTimersByTime(HOUR_MS)

    expect(() => rateLimiter.consumeQuota('client-0')).not.toThrow()
  })
})

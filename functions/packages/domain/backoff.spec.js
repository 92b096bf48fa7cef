import { getBackoffDelayMs } from './backoff.js'

describe('getBackoffDelayMs', () => {
  it('doubles from 2 s', () => {
    expect([0, 1, 2, 3, 4].map(getBackoffDelayMs)).toEqual([2000, 4000, 8000, 16_000, 32_000])
  })

  it.each([5, 6, 5000])('is 60 s for attemptIndex %i', attemptIndex => {
    expect(getBackoffDelayMs(attemptIndex)).toBe(60_000)
  })
})

import { startWorldFeed } from './startWorldFeed.js'
import { createWorld } from '../world/index.js'

let simulator

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 1) })
  simulator = { injectLines: jest.fn(), injectRfLines: jest.fn(), setPeer: jest.fn() }
  startWorldFeed(simulator, createWorld({ startedAt: Date.now() }))
})

afterEach(() => jest.useRealTimers())

function getCarLines(injectMock) {
  return injectMock.mock.calls.flat(2).filter(line => line.startsWith('QK6TRV-9>'))
}

it('sends a position of a Bay Area car to APRS-IS within 10 s', () => {
  jest.advanceTimersByTime(10_000)

  expect(getCarLines(simulator.injectLines)).toEqual([expect.stringContaining('>APRS,QN6DBL-3*,qAR,QE6GW-10:=')])
})

it('sends the TNC a copy without the q-construct', () => {
  jest.advanceTimersByTime(10_000)

  expect(getCarLines(simulator.injectRfLines)).toEqual([expect.stringContaining('>APRS,QN6DBL-3*:=')])
})

it('sends only the last minute of packets after a suspension', () => {
  jest.setSystemTime(Date.UTC(2026, 5, 2))

  jest.advanceTimersByTime(250)

  expect(getCarLines(simulator.injectLines)).toHaveLength(6)
})

import { PROTOCOL_TIMING } from '../timing.js'
import { buildSentDelivery, getTimeoutReason } from './delivery.js'

describe('buildSentDelivery', () => {
  it.each([
    [0, 0, 32_000],
    [1, 32_000, 64_000],
    [2, 64_000, 120_000],
    [3, 120_000, 210_000]
  ])('follows retry %i of a message at %i ms with a step at %i ms', (transmitCount, sentAt, expected) => {
    expect(buildSentDelivery({ kind: 'message', transmitCount }, sentAt, PROTOCOL_TIMING).dueAt).toBe(expected)
  })

  it('keeps 32 s between a delayed retry and the next', () => {
    expect(buildSentDelivery({ kind: 'message', transmitCount: 1 }, 500_000, PROTOCOL_TIMING).dueAt).toBe(532_000)
  })

  it.each(['beacon', 'ack'])('schedules no retry for the kind %s', kind => {
    expect(buildSentDelivery({ kind, transmitCount: 0 }, 5000, PROTOCOL_TIMING)).toEqual({
      status: 'sent',
      transmitCount: 1,
      sentAt: 5000,
      dueAt: null
    })
  })
})

describe('getTimeoutReason', () => {
  it('lets a message take its third retry', () => {
    expect(getTimeoutReason({ staleAt: null, transmitCount: 3, dueAt: 120_000 }, 120_000)).toBeNull()
  })

  it('waits for an ack after the third retry', () => {
    expect(getTimeoutReason({ staleAt: null, transmitCount: 4, dueAt: 210_000 }, 209_999)).toBeNull()
  })

  it('reports noAck when the last wait ends', () => {
    expect(getTimeoutReason({ staleAt: null, transmitCount: 4, dueAt: 210_000 }, 210_000)).toBe('noAck')
  })

  it('reports expired for a stale item', () => {
    expect(getTimeoutReason({ staleAt: 60_000, transmitCount: 0, dueAt: 0 }, 60_000)).toBe('expired')
  })
})

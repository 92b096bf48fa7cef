import { appendOlderPackets, createLog, mergeNewestPackets } from './packetLog'

const EMPTY_LOG = createLog({ kind: 'trail', stationId: 'Q2DEF-9', sinceAt: 0 }, undefined, [])

const buildPacket = receivedAt => ({ id: String(receivedAt), receivedAt })
const buildResult = timestamps => ({ packets: timestamps.map(buildPacket), sinceAt: 0, limit: 2 })

describe('mergeNewestPackets', () => {
  it('keeps the object of a packet that the next snapshot repeats', () => {
    const log = mergeNewestPackets(EMPTY_LOG, buildResult([1]))

    expect(mergeNewestPackets(log, buildResult([2, 1])).serverPackets[1]).toBe(log.serverPackets[0])
  })

  it('drops the oldest packets at the limit of the log', () => {
    const results = Array.from({ length: 400 }, (_value, index) => buildResult([index + 1, index]))

    const { serverPackets } = results.reduce(mergeNewestPackets, EMPTY_LOG)

    expect(serverPackets).toHaveLength(360)
    expect(serverPackets.at(-1).receivedAt).toBe(41)
  })
})

describe('appendOlderPackets', () => {
  it('ignores a page that no longer continues the log', () => {
    const log = mergeNewestPackets(EMPTY_LOG, buildResult([9, 8]))

    expect(appendOlderPackets(log, { ...buildResult([2, 1]), before: buildPacket(3) })).toBe(log)
  })
})

import { createPipeline } from './pipeline.js'
import { RELAY_INTERVALS } from './relayIntervals.js'

describe('a pipeline that cannot commit', () => {
  it.each([
    [29_999, 29_999],
    [300_000, 30_000]
  ])('receives %i packets and queues %i', (packetCount, expectedQueueSize) => {
    const { intake } = createPipeline({ intervals: RELAY_INTERVALS })

    for (let index = 0; index < packetCount; index++) intake.receiveLine(`Q1ABC>APRS:>${index}`, 0)

    expect(intake.getQueueSize()).toBe(expectedQueueSize)
  })
})

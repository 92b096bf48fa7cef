import { setImmediate } from 'node:timers/promises'

import { createSerialQueue } from './serialQueue.js'

describe('createSerialQueue', () => {
  it('starts a task after the previous one has finished', async () => {
    const enqueueTask = createSerialQueue()
    const events = []

    enqueueTask(() => setImmediate().then(() => events.push('first')))
    await enqueueTask(() => events.push('second'))

    expect(events).toEqual(['first', 'second'])
  })

  it('rejects only the task that failed', async () => {
    const enqueueTask = createSerialQueue()

    const results = await Promise.allSettled([enqueueTask(() => Promise.reject('failure')), enqueueTask(() => 2)])

    expect(results).toEqual([
      { status: 'rejected', reason: 'failure' },
      { status: 'fulfilled', value: 2 }
    ])
  })
})

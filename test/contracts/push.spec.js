import { createFakePush } from '../../dev/fakes/push'
import { createPush } from '../../src/services/push'

const RECORD = { sender: 'Q2DEF', addressee: 'Q1ABC-7', addresseeCallsign: 'Q1ABC', text: 'hi' }

describe.each([
  ['adapter', createPush, false],
  ['fake', createFakePush, true]
])('push contract: %s', (_name, createService, isAvailable) => {
  it(`registers with isAvailable ${isAvailable}`, async () => {
    await expect(createService().register({ callsign: 'Q1ABC' })).resolves.toEqual({ isAvailable })
  })

  it('returns an unsubscribe function from onMessage', () => {
    const unsubscribe = createService().onMessage(jest.fn())

    expect(unsubscribe).not.toThrow()
  })
})

describe('fake push', () => {
  it.each([
    ['Q1ABC', [[RECORD]]],
    ['Q3GHI', []]
  ])('registered for %s delivers %j', async (callsign, expectedCalls) => {
    const push = createFakePush()
    const handler = jest.fn()
    await push.register({ callsign })
    push.onMessage(handler)

    push.deliverMessage(RECORD)

    expect(handler.mock.calls).toEqual(expectedCalls)
  })
})

import { parsePacket } from '@widepath/aprs'

import { createPeers } from './createPeers.js'

function createResponder(peerSettings) {
  const peers = createPeers()
  peers.setPeer({ stationId: 'Q2DEF', ...peerSettings })
  return payload => peers.buildResponses(parsePacket(`Q1ABC-7>APRS:${payload}`)).map(response => response.payload)
}

it.each([
  ['ack', [':Q1ABC-7  :ack18']],
  ['reject', [':Q1ABC-7  :rej18']],
  ['reply', [':Q1ABC-7  :ack18', ':Q1ABC-7  :Roger, 73{1']],
  ['silent', []]
])('responds to a numbered message with behavior "%s"', (behavior, expectedPayloads) => {
  expect(createResponder({ behavior })(':Q2DEF    :hello{18')).toEqual(expectedPayloads)
})

it('acks a retry without replying again', () => {
  const getResponses = createResponder({ behavior: 'reply' })
  getResponses(':Q2DEF    :hello{18')

  expect(getResponses(':Q2DEF    :hello{18')).toEqual([':Q1ABC-7  :ack18'])
})

it('replies to the second message with the second text', () => {
  const getResponses = createResponder({ behavior: 'reply', replyTexts: ['first', 'second'] })
  getResponses(':Q2DEF    :hello{18')

  expect(getResponses(':Q2DEF    :hello{19')).toContain(':Q1ABC-7  :second{2')
})

it('does not ack an unnumbered message', () => {
  expect(createResponder({ behavior: 'ack' })(':Q2DEF    :hello')).toEqual([])
})

it.each([':Q2DEF    :ack1', ':Q3GHI    :hello{18', '>status'])('does not respond to %s', payload => {
  expect(createResponder({ behavior: 'reply' })(payload)).toEqual([])
})

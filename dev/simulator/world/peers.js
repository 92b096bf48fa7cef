/** The stations that respond to messages. Every other station stays silent. */
export const PEERS = [
  {
    stationId: 'QK6TRV-9',
    behavior: 'reply',
    replyTexts: ['On my way, about 40 minutes out', 'Was in the tunnel. Say again?', 'Roger, see you there. 73']
  },
  { stationId: 'QG6HKE-7', behavior: 'reply', replyTexts: ['Great view from the ridge today', 'Heading down soon'] },
  {
    stationId: 'WXBOT',
    behavior: 'reply',
    replyTexts: ['Berkeley CA. Today, patchy fog then sunny, high 64', 'Berkeley CA. Tonight, mostly clear, low 49'],
    isInternetOnly: true
  },
  { stationId: 'QA6JLS', behavior: 'ack', isInternetOnly: true },
  { stationId: 'QK6SEA-8', behavior: 'ack' },
  { stationId: 'QS6NOP', behavior: 'ack' },
  { stationId: 'QJ6REJ', behavior: 'reject', isInternetOnly: true }
]

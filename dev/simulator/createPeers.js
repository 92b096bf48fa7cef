import { encodeAck, encodeMessage, encodeRej, normalizeStationId } from '@widepath/aprs'

const BEHAVIORS = ['ack', 'reject', 'reply', 'silent']

/** Creates the stations that respond to messages. A station that has not been set stays silent. */
export function createPeers() {
  const peersById = new Map()
  const repliedMessageKeys = new Set()
  let lastMsgNo = 0

  /** A 'reply' peer acks, then replies with the next of `replyTexts`. An `isInternetOnly` peer has no radio. */
  function setPeer({ stationId, behavior, replyTexts = ['Roger, 73'], isInternetOnly = false }) {
    if (!BEHAVIORS.includes(behavior)) {
      throw new RangeError(`behavior must be one of ${BEHAVIORS.join(', ')}, received ${behavior}`)
    }
    peersById.set(stationId, { stationId, behavior, replyTexts, isInternetOnly, replyCount: 0 })
  }

  function buildAckPayload(peer, { senderId, message }) {
    if (!message.msgNo) return null
    const encodeResponse = peer.behavior === 'reject' ? encodeRej : encodeAck
    return encodeResponse({ addressee: senderId, ackId: message.ackId })
  }

  function buildReplyPayload(peer, { senderId, payload }) {
    const messageKey = `${senderId}${payload}`
    if (peer.behavior !== 'reply' || repliedMessageKeys.has(messageKey)) return null
    repliedMessageKeys.add(messageKey)
    const text = peer.replyTexts[peer.replyCount % peer.replyTexts.length]
    peer.replyCount += 1
    lastMsgNo += 1
    return encodeMessage({ addressee: senderId, text, msgNo: String(lastMsgNo) })
  }

  /** Returns the responses to `packet` in transmission order, each as `{ source, payload, isInternetOnly }`. */
  function buildResponses(packet) {
    const message = packet?.message
    if (!message?.text || message.ackNo || message.rejNo) return []
    const peer = peersById.get(normalizeStationId(message.addressee))
    if (!peer || peer.behavior === 'silent') return []
    const payloads = [buildAckPayload(peer, packet), buildReplyPayload(peer, packet)].filter(Boolean)
    return payloads.map(payload => ({ source: peer.stationId, payload, isInternetOnly: peer.isInternetOnly }))
  }

  function clearPeers() {
    peersById.clear()
    repliedMessageKeys.clear()
  }

  return { setPeer, buildResponses, clearPeers }
}

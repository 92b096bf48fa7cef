import {
  DAY_MS,
  encodeDocumentId,
  extractAck,
  extractMessage,
  getPacketStationId,
  MESSAGE_RETENTION_MS,
  PREMIUM_PLAN_LIMITS,
  serializeStation
} from '@widepath/domain'
import { FieldValue } from 'firebase-admin/firestore'

// A write is `{ path, fields }`. Null fields delete the document.

const HISTORY_RETENTION_MS = PREMIUM_PLAN_LIMITS.historyDurationMs
const ACK_RETENTION_MS = DAY_MS
const SEQUENCE_NUMBER_WIDTH = 9

/** Firestore orders equal timestamps by id, so ids sort by arrival. The station prefix spreads the write load. */
function buildEntryId(stationId, { receivedAt, sequenceNumber }) {
  return `${encodeDocumentId(stationId)}_${receivedAt}_${String(sequenceNumber).padStart(SEQUENCE_NUMBER_WIDTH, '0')}`
}

/** The inbox cursor is `receivedAt`. Commits are serial, so a server timestamp never precedes one already read. */
function buildInboxWrite(collectionName, entry, fields, retentionMs) {
  return {
    path: `${collectionName}/${buildEntryId(fields.sender, entry)}`,
    fields: { ...fields, receivedAt: FieldValue.serverTimestamp(), expiresAt: new Date(entry.receivedAt + retentionMs) }
  }
}

export function buildInboxWrites(entry) {
  const message = extractMessage(entry.packet)
  const ack = extractAck(entry.packet)
  const writes = []
  if (message) writes.push(buildInboxWrite('messages', entry, message, MESSAGE_RETENTION_MS))
  if (ack) writes.push(buildInboxWrite('acks', entry, ack, ACK_RETENTION_MS))
  return writes
}

export function buildPacketWrite(entry) {
  const { raw, type } = entry.packet
  const stationId = getPacketStationId(entry.packet)
  return {
    path: `packets/${buildEntryId(stationId, entry)}`,
    fields: {
      stationId,
      raw,
      type,
      source: 'internet',
      receivedAt: new Date(entry.receivedAt),
      expiresAt: new Date(entry.receivedAt + HISTORY_RETENTION_MS)
    }
  }
}

export function getStationPath(stationId) {
  return `stations/${encodeDocumentId(stationId)}`
}

export function buildStationWrite(station) {
  const fields = serializeStation(station)
  fields.updatedAt = FieldValue.serverTimestamp()
  fields.expiresAt = new Date(Date.now() + HISTORY_RETENTION_MS)
  return { path: getStationPath(station.id), fields }
}

export function buildTileWrite({ tileKey, cells }) {
  return { path: `stationCells/${tileKey}`, fields: cells.length > 0 ? { cells } : null }
}

export function buildHeartbeatWrite(isFeedConnected) {
  return { path: 'relayStatus/heartbeat', fields: { isFeedConnected, updatedAt: FieldValue.serverTimestamp() } }
}

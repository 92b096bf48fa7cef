import { nanoid } from '@reduxjs/toolkit'
import { getPacketStationId } from '@widepath/domain'

import { MAX_RF_PACKET_COUNT, receiveRfPackets } from './historySlice'
import { startEffects } from '../runtime'
import { acceptRfPacket } from '../stations'

const KEY_PREFIX = 'rfPackets:'
// Each packet rewrites the newest record, so records are small.
const PACKETS_PER_RECORD = 40
const MAX_RECORD_COUNT = MAX_RF_PACKET_COUNT / PACKETS_PER_RECORD

// Keys sort by the time of their first packet.
const formatRecordKey = firstPacket => `${KEY_PREFIX}${firstPacket.receivedAt}:${firstPacket.id}`

async function loadRecords(_action, { dispatch, extra: { storage } }) {
  const keys = await storage.listKeys(KEY_PREFIX)
  const records = await Promise.all(keys.map(storage.readRecord))
  dispatch(receiveRfPackets(records.flatMap(packets => packets ?? [])))
}

async function removeOldestRecords(storage) {
  const keys = await storage.listKeys(KEY_PREFIX)
  for (const key of keys.sort().slice(0, -MAX_RECORD_COUNT)) storage.removeItem(key)
}

function buildRfPacket({ packet, receivedAt }) {
  const { raw, type } = packet
  return { id: nanoid(), stationId: getPacketStationId(packet), raw, type, source: 'rf', receivedAt }
}

/** Stores the latest packets that the phone's radio heard, which may have reached no gateway. */
export function registerRfArchiveListeners(startListening) {
  let recordPackets = []

  async function archivePacket({ payload }, { dispatch, extra: { storage } }) {
    if (!payload.packet.isArchivable) return
    const packet = buildRfPacket(payload)
    dispatch(receiveRfPackets([packet]))

    recordPackets = recordPackets.length < PACKETS_PER_RECORD ? [packet, ...recordPackets] : [packet]
    storage.writeRecord(formatRecordKey(recordPackets.at(-1)), recordPackets)
    if (recordPackets.length === 1) await removeOldestRecords(storage)
  }

  startListening({ actionCreator: startEffects, effect: loadRecords })
  startListening({ actionCreator: acceptRfPacket, effect: archivePacket })
}

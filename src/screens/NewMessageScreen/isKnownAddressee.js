import { parseStationId } from '@widepath/aprs'
import { CALLSIGN_SCHEMA, SSID_SCHEMA } from '@widepath/domain'
import * as v from 'valibot'

import { selectConversationMessages } from '../../store/messages'
import { selectStationById } from '../../store/stations'
import { isServiceId } from '../../ui/messages'

const STATION_ID_SCHEMA = v.object({ callsign: CALLSIGN_SCHEMA, ssid: SSID_SCHEMA })

/** Any other valid addressee is probably a typing error, and needs a confirmation. */
export function isKnownAddressee(state, peer) {
  return (
    v.is(STATION_ID_SCHEMA, parseStationId(peer)) ||
    isServiceId(peer) ||
    selectStationById(state, peer) !== null ||
    selectConversationMessages(state, peer).length > 0
  )
}

import { createDuplicateFilter, getDuplicateKey } from '@widepath/domain'

import { acceptRfPacket } from './stationCollection'
import { receiveRfPacket } from '../tnc'

export function registerRfListeners(startListening) {
  let duplicateFilter
  startListening({
    actionCreator: receiveRfPacket,
    effect({ payload: { packet, receivedAt } }, { dispatch, extra: { timing } }) {
      duplicateFilter ??= createDuplicateFilter(timing.duplicateWindowMs)
      const isNew = duplicateFilter.acceptKey(getDuplicateKey(packet), receivedAt)
      if (isNew) dispatch(acceptRfPacket({ packet, receivedAt }))
    }
  })
}

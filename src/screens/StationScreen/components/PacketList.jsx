import { FlashList } from '@shopify/flash-list'
import { useDispatch, useSelector } from 'react-redux'

import { PacketListFooter } from './PacketListFooter'
import { PacketRow } from './PacketRow'
import { loadOlderPackets, selectPackets } from '../../../store/history'
import { FIXED_SCROLL_OFFSET } from '../../../ui'

const getKey = packet => `${packet.source}:${packet.id}`
const renderItem = ({ item }) => <PacketRow packet={item} />

/** The scrolling page: `header`, then the station's packets. */
export function PacketList({ stationId, header }) {
  const dispatch = useDispatch()
  const packets = useSelector(state => selectPackets(state, stationId))
  return (
    <FlashList
      data={packets}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={<PacketListFooter stationId={stationId} isEmpty={packets.length === 0} />}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      onEndReached={() => dispatch(loadOlderPackets(stationId))}
    />
  )
}

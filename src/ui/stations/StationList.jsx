import { FlashList } from '@shopify/flash-list'
import { useCallback } from 'react'

import { StationRow } from './StationRow'
import { FIXED_SCROLL_OFFSET } from '../fixedScrollOffset'

const getKey = stationId => stationId

/** A list of StationRows. Memoize `onStationPress`. Other props go to the FlashList. */
export function StationList({ stationIds, onStationPress, ...listProps }) {
  const renderItem = useCallback(
    ({ item }) => <StationRow stationId={item} onPress={onStationPress} />,
    [onStationPress]
  )
  return (
    <FlashList
      data={stationIds}
      keyExtractor={getKey}
      renderItem={renderItem}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  )
}

import { FlashList } from '@shopify/flash-list'
import { useCallback } from 'react'

import { StationRow } from './StationRow'

// By default FlashList scrolls along with the first visible row when the order changes.
export const FIXED_SCROLL_OFFSET = { disabled: true }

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

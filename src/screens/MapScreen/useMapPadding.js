import { useMemo, useState } from 'react'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

const SEARCH_BAR_CLEARANCE_PT = 60
const MIN_UNCOVERED_SIZE_PT = 72

/** Returns the camera padding that excludes the search bar and the Station sheet, and the handlers that measure them. */
export function useMapPadding(isSheetOpen) {
  const { top, left, right } = useSafeAreaInsets()
  const { width: frameWidth, height: frameHeight } = useSafeAreaFrame()
  const [mapHeight, setMapHeight] = useState(frameHeight)
  const [sheetLayout, setSheetLayout] = useState(null)

  const padding = useMemo(() => {
    const paddingTop = top + SEARCH_BAR_CLEARANCE_PT
    const basePadding = { paddingTop, paddingRight: right, paddingBottom: 0, paddingLeft: left }
    if (!isSheetOpen || !sheetLayout) return basePadding

    // The sheet also covers the tab bar, which lies below the map.
    const coveredHeight = Math.max(sheetLayout.height - (frameHeight - mapHeight), 0)
    const maxPaddingBottom = mapHeight - paddingTop
    const hasRoomAbove = maxPaddingBottom - coveredHeight >= MIN_UNCOVERED_SIZE_PT
    const hasRoomBeside = sheetLayout.x - left >= MIN_UNCOVERED_SIZE_PT
    if (!hasRoomAbove && hasRoomBeside) return { ...basePadding, paddingRight: frameWidth - sheetLayout.x }
    return { ...basePadding, paddingBottom: Math.min(coveredHeight, maxPaddingBottom) }
  }, [frameHeight, frameWidth, isSheetOpen, left, mapHeight, right, sheetLayout, top])

  return {
    padding,
    handleMapLayout: event => setMapHeight(event.nativeEvent.layout.height),
    handleSheetLayout: event => setSheetLayout(event.nativeEvent.layout)
  }
}

import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useSizeClass } from '../../ui'

const HORIZONTAL_MARGIN_PT = 12
const VERTICAL_MARGIN_PT = 8
const SEARCH_BAR_CLEARANCE_PT = 60
const MAX_COLUMN_WIDTH_PT = 400
const MAX_COLUMN_WIDTH_FRACTION = 0.55

/** Returns the `{ top, left, width }` of the search bar's column: the whole width, or the left side of a wide map. */
function useColumnFrame() {
  const insets = useSafeAreaInsets()
  const { isWide } = useSizeClass()
  const availableWidth = useWindowDimensions().width - insets.left - insets.right - 2 * HORIZONTAL_MARGIN_PT
  return {
    top: insets.top + VERTICAL_MARGIN_PT,
    left: insets.left + HORIZONTAL_MARGIN_PT,
    width: isWide ? Math.min(availableWidth * MAX_COLUMN_WIDTH_FRACTION, MAX_COLUMN_WIDTH_PT) : availableWidth
  }
}

/** On a short display the panel covers the search bar. */
function getPanelFrame(columnFrame, { mapHeight, isShort }) {
  const top = isShort ? columnFrame.top : columnFrame.top + SEARCH_BAR_CLEARANCE_PT
  return { ...columnFrame, top, maxHeight: mapHeight - top - VERTICAL_MARGIN_PT }
}

/**
 * Returns the frames of the map's controls, the camera `padding` that excludes them, and the handlers that measure
 * them. On a wide display the Station sheet is a side panel at `panelFrame`; otherwise `panelFrame` is null.
 */
export function useMapLayout(isSheetOpen) {
  const { left: leftInset, right: paddingRight } = useSafeAreaInsets()
  const { height: windowHeight } = useSafeAreaFrame()
  const { isWide, isShort } = useSizeClass()
  const columnFrame = useColumnFrame()
  const [mapHeight, setMapHeight] = useState(windowHeight)
  const [sheetHeight, setSheetHeight] = useState(0)

  const paddingTop = columnFrame.top + SEARCH_BAR_CLEARANCE_PT
  const sheetTop = Math.max(windowHeight - sheetHeight, paddingTop)
  const paddingBottom = isSheetOpen && !isWide ? Math.max(mapHeight - sheetTop, 0) : 0
  const paddingLeft = isSheetOpen && isWide ? columnFrame.left + columnFrame.width : leftInset
  const padding = useMemo(
    () => ({ paddingTop, paddingRight, paddingBottom, paddingLeft }),
    [paddingTop, paddingRight, paddingBottom, paddingLeft]
  )

  return {
    padding,
    columnFrame,
    panelFrame: isWide ? getPanelFrame(columnFrame, { mapHeight, isShort }) : null,
    handleMapLayout: event => setMapHeight(event.nativeEvent.layout.height),
    handleSheetLayout: event => setSheetHeight(event.nativeEvent.layout.height)
  }
}

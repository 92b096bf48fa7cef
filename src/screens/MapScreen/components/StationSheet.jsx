import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { CoveredStations } from './CoveredStations'
import { closeStationSheet, selectSelectedStationId } from '../../../store/map'
import { BottomSheet, SheetScrollView } from '../../../ui'
import { StationOverview } from '../../../ui/stations'

const MAX_HEIGHT_FRACTION = 0.52

export function StationSheet({ panelFrame, onLayout }) {
  const dispatch = useDispatch()
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION
  // The sheet is rendered in a portal, where it would cover other screens too.
  const isFocused = useIsFocused()
  const selectedId = useSelector(selectSelectedStationId)
  // The last selection stays rendered during the closing animation.
  const [renderedId, setRenderedId] = useState(selectedId)
  if (selectedId !== null && selectedId !== renderedId) setRenderedId(selectedId)

  return (
    <BottomSheet
      isVisible={isFocused && selectedId !== null}
      hasBackdrop={false}
      panelFrame={panelFrame}
      onDismiss={() => dispatch(closeStationSheet())}
      onLayout={onLayout}
    >
      <SheetScrollView key={renderedId} style={!panelFrame && { maxHeight }}>
        <StationOverview stationId={renderedId} />
        <CoveredStations stationId={renderedId} />
      </SheetScrollView>
    </BottomSheet>
  )
}

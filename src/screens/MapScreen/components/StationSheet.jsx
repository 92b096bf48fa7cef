import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { CoveredStations } from './CoveredStations'
import { closeStationSheet, selectSelectedStationId } from '../../../store/map'
import { BottomSheet } from '../../../ui'
import { StationOverview } from '../../../ui/stations'

const MAX_HEIGHT_FRACTION = 0.5
// On a phone in landscape the station is shown beside the sheet instead.
const MIN_HEIGHT_LIMIT_PT = 280

export function StationSheet({ onLayout }) {
  const dispatch = useDispatch()
  const maxHeight = Math.max(useSafeAreaFrame().height * MAX_HEIGHT_FRACTION, MIN_HEIGHT_LIMIT_PT)
  // The sheet is drawn above every screen, so it must leave with this one.
  const isFocused = useIsFocused()
  const selectedId = useSelector(selectSelectedStationId)
  // The content outlasts the selection while the sheet slides out.
  const [shownId, setShownId] = useState(selectedId)
  if (selectedId !== null && selectedId !== shownId) setShownId(selectedId)

  return (
    <BottomSheet
      isVisible={isFocused && selectedId !== null}
      hasBackdrop={false}
      onDismiss={() => dispatch(closeStationSheet())}
      onLayout={onLayout}
    >
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
        <StationOverview stationId={shownId} />
        <CoveredStations key={shownId} stationId={shownId} />
      </ScrollView>
    </BottomSheet>
  )
}

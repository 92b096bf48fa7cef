import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { CoveredStations } from './CoveredStations'
import { closeStationSheet, selectSelectedStationId } from '../../../store/map'
import { BottomSheet } from '../../../ui'
import { StationOverview } from '../../../ui/stations'

export function StationSheet({ onLayout }) {
  const dispatch = useDispatch()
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
      <ScrollView alwaysBounceVertical={false}>
        <StationOverview stationId={shownId} />
        <CoveredStations key={shownId} stationId={shownId} />
      </ScrollView>
    </BottomSheet>
  )
}

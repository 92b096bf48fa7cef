import { useCallback } from 'react'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { CenterButton } from './components/CenterButton'
import { FilterButton } from './components/FilterButton'
import { FitFollowedButton } from './components/FitFollowedButton'
import { LockButton } from './components/LockButton'
import { MapStatus } from './components/MapStatus'
import { ModeChips } from './components/ModeChips'
import { SearchBar } from './components/SearchBar'
import { StationMap } from './components/StationMap'
import { StationSheet } from './components/StationSheet'
import { StatusBarScrim } from './components/StatusBarScrim'
import { useMapLayout } from './useMapLayout'
import { acquireMap, releaseMap, selectSelectedStationId } from '../../store/map'
import { useStyles, useTheme } from '../../styles'
import { FocusedStatusBar, useVisibleEffect } from '../../ui'
import { BeaconButton } from '../../ui/beacon'
import { useMapInitialization } from '../../ui/map'

export function MapScreen() {
  const styles = useStyles(createStyles)
  const { dark } = useTheme()
  const dispatch = useDispatch()
  const isMapReady = useMapInitialization() === 'ready'
  const isSheetOpen = useSelector(selectSelectedStationId) !== null
  const { padding, columnFrame, panelFrame, handleMapLayout, handleSheetLayout } = useMapLayout(isSheetOpen)
  const hasBottomSheet = isSheetOpen && panelFrame === null
  const hasSidePanel = isSheetOpen && panelFrame !== null

  useVisibleEffect(
    useCallback(() => {
      dispatch(acquireMap())
      return () => dispatch(releaseMap())
    }, [dispatch])
  )

  return (
    <View style={styles.screen} onLayout={handleMapLayout}>
      <FocusedStatusBar hasDarkBackground={dark} />
      <StationMap padding={padding} />
      <StatusBarScrim />
      <View style={[styles.column, columnFrame]}>
        <SearchBar />
        {isMapReady && !hasSidePanel && <ModeChips />}
        {isMapReady && !isSheetOpen && <MapStatus />}
      </View>
      <View style={[styles.buttons, { right: padding.paddingRight, bottom: padding.paddingBottom }]}>
        {isMapReady && isSheetOpen && <LockButton />}
        {isMapReady && !isSheetOpen && <FitFollowedButton />}
        {isMapReady && !hasBottomSheet && <FilterButton />}
        {isMapReady && <CenterButton isHidden={hasBottomSheet} />}
        {!hasBottomSheet && <BeaconButton />}
      </View>
      <StationSheet panelFrame={panelFrame} onLayout={handleSheetLayout} />
    </View>
  )
}

const createStyles = ({ space }) => ({
  screen: { flex: 1 },
  column: { position: 'absolute', gap: space, pointerEvents: 'box-none' },
  buttons: {
    position: 'absolute',
    alignItems: 'flex-end',
    gap: space * 1.5,
    marginRight: space * 1.5,
    // Keeps the row of Mapbox's logo and attribution uncovered.
    marginBottom: space * 4,
    pointerEvents: 'box-none'
  }
})

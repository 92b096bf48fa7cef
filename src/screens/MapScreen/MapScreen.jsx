import { useCallback } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { CenterButton } from './components/CenterButton'
import { FilterButton } from './components/FilterButton'
import { LockButton } from './components/LockButton'
import { MapStatus } from './components/MapStatus'
import { ModeChips } from './components/ModeChips'
import { SearchBar } from './components/SearchBar'
import { StationMap } from './components/StationMap'
import { StationSheet } from './components/StationSheet'
import { StatusBarScrim } from './components/StatusBarScrim'
import { useMapPadding } from './useMapPadding'
import { acquireMap, releaseMap, selectSelectedStationId } from '../../store/map'
import { useStyles, useTheme } from '../../styles'
import { FocusedStatusBar, useVisibleEffect } from '../../ui'
import { BeaconButton } from '../../ui/beacon'
import { useMapInitialization } from '../../ui/map'

export function MapScreen() {
  const styles = useStyles(createStyles)
  const { dark } = useTheme()
  const dispatch = useDispatch()
  const { top, left, right } = useSafeAreaInsets()
  const isMapReady = useMapInitialization() === 'ready'
  const isSheetOpen = useSelector(selectSelectedStationId) !== null
  const { padding, handleMapLayout, handleSheetLayout } = useMapPadding(isSheetOpen)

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
      <View style={[styles.overlay, { top, left, right, bottom: padding.paddingBottom }]}>
        <View style={styles.topControls}>
          <SearchBar />
          {isMapReady && <ModeChips />}
          {isMapReady && !isSheetOpen && <MapStatus />}
        </View>
        <View style={styles.buttons}>
          {isMapReady && isSheetOpen && <LockButton />}
          {isMapReady && !isSheetOpen && <FilterButton />}
          {isMapReady && <CenterButton isHidden={isSheetOpen} />}
          {!isSheetOpen && <BeaconButton />}
        </View>
      </View>
      <StationSheet onLayout={handleSheetLayout} />
    </View>
  )
}

const createStyles = ({ space }) => ({
  screen: { flex: 1 },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  topControls: {
    alignSelf: 'center',
    gap: space,
    width: '100%',
    maxWidth: space * 65,
    paddingHorizontal: space * 1.5,
    paddingTop: space / 2,
    pointerEvents: 'box-none'
  },
  buttons: {
    position: 'absolute',
    right: space * 1.5,
    // Leaves the row of Mapbox's logo and attribution uncovered.
    bottom: space * 4,
    alignItems: 'flex-end',
    gap: space * 1.5,
    pointerEvents: 'box-none'
  }
})

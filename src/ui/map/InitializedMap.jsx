import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DrawAreaContext, MapStyleContext } from './mapContexts'
import { SymbolImage } from './SymbolImage'
import { useMapStyle } from './useMapStyle'
import { useViewportEvents } from './useViewportEvents'
import { Chip } from '../Chip'
import { useServices } from '../ServicesContext'

const ORNAMENT_MARGIN_PT = 8
const LOGO_WIDTH_PT = 88
const LOGO_HEIGHT_PT = 32

function addMissingKeys(keys, addedKeys) {
  const allKeys = new Set([...keys, ...addedKeys])
  return allKeys.size === keys.length ? keys : [...allKeys]
}

/** `leftInset` and `bottomInset` move Mapbox's logo and attribution out from under whatever covers the map. */
export function InitializedMap({
  initialViewport,
  leftInset = 0,
  bottomInset = 0,
  onViewportChange,
  onGesture,
  children,
  ...mapViewProps
}) {
  const { t } = useTranslation()
  const { MapView } = useServices().map.components
  const { styleProps, isFallback, retryStyle } = useMapStyle()
  const { drawArea, cameraEventProps } = useViewportEvents({ initialViewport, onViewportChange, onGesture })
  const [imageKeys, setImageKeys] = useState([])
  const registerImages = useCallback(addedKeys => setImageKeys(keys => addMissingKeys(keys, addedKeys)), [])
  const mapStyle = useMemo(() => ({ hasGlyphs: !isFallback, registerImages }), [isFallback, registerImages])
  const left = leftInset + ORNAMENT_MARGIN_PT
  const bottom = bottomInset + ORNAMENT_MARGIN_PT

  return (
    <MapStyleContext value={mapStyle}>
      <DrawAreaContext value={drawArea}>
        <MapView
          // The two styles have different layers, and the native view cannot add a layer while it replaces its style.
          key={isFallback}
          style={styles.map}
          projection="mercator"
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ left, bottom }}
          attributionPosition={{ left: left + LOGO_WIDTH_PT, bottom }}
          {...styleProps}
          {...cameraEventProps}
          {...mapViewProps}
        >
          {children}
          {imageKeys.map(imageKey => (
            <SymbolImage key={imageKey} imageKey={imageKey} />
          ))}
        </MapView>
      </DrawAreaContext>
      {isFallback && (
        <View style={[styles.fallbackNote, { left, bottom: bottom + LOGO_HEIGHT_PT }]}>
          <Chip icon="refresh" tone="inactive" label={t('map.noBaseMap')} onPress={retryStyle} />
        </View>
      )}
    </MapStyleContext>
  )
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  fallbackNote: { position: 'absolute', maxWidth: '40%' }
})

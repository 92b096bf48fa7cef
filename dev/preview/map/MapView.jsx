import { useContext, useEffect, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { Attribution } from './Attribution'
import { buildBasemapLayers } from './basemapStyle'
import { MapContext } from './mapContext'
import { buildMapState, dispatchPress } from './mapEvents'
import { useMapEvent } from './useMapEvent'
import { useMapInstance } from './useMapInstance'

// phone.css hides this element on an inactive tab.
const CONTAINER_DATA_SET = { mapContainer: '' }

function Basemap({ styleURL, styleJSON }) {
  const { map } = useContext(MapContext)

  useLayoutEffect(() => {
    const layers = buildBasemapLayers({ styleURL, styleJSON })
    const [lowestAppLayerId] = map.getLayersOrder()
    layers.forEach(layer => map.addLayer(layer, lowestAppLayerId))
    return () => layers.forEach(layer => map.removeLayer(layer.id))
  }, [map, styleURL, styleJSON])

  return null
}

function Callbacks(props) {
  const mapView = useContext(MapContext)

  useMapEvent('move', event => props.onCameraChanged?.(buildMapState(event)))
  useMapEvent('idle', event => props.onMapIdle?.(buildMapState(event)))
  useMapEvent('click', event => dispatchPress(mapView, event, props.onPress))
  useMapEvent('error', ({ error }) => {
    console.error(`Map error: ${error.message}`)
    props.onMapLoadingError?.()
  })

  return null
}

// Every style is local, so it counts as loaded even while the map itself waits to become visible.
function useStyleLoadCallback({ styleURL, styleJSON, onDidFinishLoadingStyle }) {
  const style = styleJSON ?? styleURL
  const reportedStyleRef = useRef(null)

  useEffect(() => {
    if (reportedStyleRef.current === style) return
    reportedStyleRef.current = style
    onDidFinishLoadingStyle?.()
  }, [style, onDidFinishLoadingStyle])
}

export function MapView({ style, testID, accessibilityLabel, pointerEvents, onLayout, children, ...props }) {
  const containerRef = useRef(null)
  const mapView = useMapInstance(containerRef)

  useStyleLoadCallback(props)

  return (
    <View
      style={[styles.root, { pointerEvents }, style]}
      testID={testID}
      aria-label={accessibilityLabel}
      onLayout={onLayout}
    >
      <View ref={containerRef} dataSet={CONTAINER_DATA_SET} style={[StyleSheet.absoluteFill, styles.container]} />
      <Attribution {...props} />
      {mapView && (
        <MapContext value={mapView}>
          <Callbacks {...props} />
          <Basemap {...props} />
          {children}
        </MapContext>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
  container: { touchAction: 'none' }
})

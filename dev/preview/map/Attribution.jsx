import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { StyleSheet, Text } from 'react-native'

const DEFAULT_LOGO_POSITION = { left: 8, bottom: 8 }
const DEFAULT_ATTRIBUTION_POSITION = { right: 8, bottom: 8 }

/** Credits the basemap's data, at the positions and sizes of Mapbox's logo and attribution button. */
export function Attribution({
  logoPosition = DEFAULT_LOGO_POSITION,
  attributionPosition = DEFAULT_ATTRIBUTION_POSITION
}) {
  return (
    <>
      <Text style={[styles.ornament, styles.credit, logoPosition]}>© GeoNames</Text>
      <MaterialDesignIcons
        aria-hidden
        name="information-outline"
        size={20}
        style={[styles.ornament, attributionPosition]}
      />
    </>
  )
}

const styles = StyleSheet.create({
  ornament: { position: 'absolute', color: '#7C8693', pointerEvents: 'none' },
  credit: { width: 85, fontFamily: 'Roboto-Medium', fontSize: 12, lineHeight: 20, textSizeAdjust: '100%' }
})

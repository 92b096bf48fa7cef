import Mapbox from '@rnmapbox/maps'
import { PixelRatio, Platform } from 'react-native'

const HITBOX_SIZE_PT = 44

/** The library reads `hitbox` as points on iOS but as pixels on Android, where its default is too small to tap. */
export function ShapeSource(props) {
  const size = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(HITBOX_SIZE_PT) : HITBOX_SIZE_PT
  return <Mapbox.ShapeSource hitbox={{ width: size, height: size }} {...props} />
}

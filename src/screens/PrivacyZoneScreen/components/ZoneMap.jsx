import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { ZoneCamera } from './ZoneCamera'
import { ZoneLayer } from './ZoneLayer'
import { selectUserPosition } from '../../../store/location'
import { useStyles } from '../../../styles'
import { wrapDegrees } from '../../../tools/geodesy'
import { BaseMap, FloatingChip, MapButton, UserPositionLayer } from '../../../ui/map'

/** `zone` is null until it has a centre. */
export function ZoneMap({ zone, onCenterChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const userPosition = useSelector(selectUserPosition)
  const [recenterCount, setRecenterCount] = useState(0)
  const [mapHeight, setMapHeight] = useState(0)
  // A tap moves the circle but not the camera. A new key frames the zone again.
  const cameraKey = `${zone?.radiusM}:${recenterCount}:${mapHeight}`

  function handleMapPress({ geometry }) {
    const [lon, lat] = geometry.coordinates
    onCenterChange({ lat, lon: wrapDegrees(lon) })
  }

  function centerOnUser() {
    onCenterChange(userPosition)
    setRecenterCount(recenterCount + 1)
  }

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}>
      <BaseMap onPress={handleMapPress}>
        <ZoneCamera key={cameraKey} zone={zone} />
        <ZoneLayer zone={zone} />
        <UserPositionLayer />
      </BaseMap>
      <View style={styles.hint}>
        <FloatingChip icon="gesture-tap" label={zone ? t('privacyZone.moveHint') : t('privacyZone.placeHint')} />
      </View>
      {userPosition && (
        <MapButton
          icon="crosshairs-gps"
          label={t('privacyZone.centerOnMe')}
          style={styles.button}
          onPress={centerOnUser}
        />
      )}
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  container: { flex: 1 },
  hint: {
    position: 'absolute',
    top: space * 1.5,
    left: sizes.margin,
    right: sizes.margin,
    alignItems: 'center',
    pointerEvents: 'none'
  },
  button: { position: 'absolute', right: space * 1.5, bottom: space * 2 }
})

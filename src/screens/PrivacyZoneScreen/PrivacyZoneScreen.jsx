import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ZoneMap } from './components/ZoneMap'
import { ZonePanel } from './components/ZonePanel'
import { declinePrivacyZone, selectProfile, updateProfile } from '../../store/profile'
import { useStyles } from '../../styles'
import { ConfirmDialog, Screen, useUserPosition } from '../../ui'
import { useDiscardConfirmation } from '../../ui/forms'

const DEFAULT_RADIUS_M = 500

/** With the route parameter `pendingBeaconMode`, saving the zone also turns that mode on. */
export function PrivacyZoneScreen({ route }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { width, height } = useWindowDimensions()
  const { privacyZone: savedZone, beaconMode } = useSelector(selectProfile)
  const userPosition = useUserPosition()
  const savedRadiusM = savedZone?.radiusM ?? DEFAULT_RADIUS_M
  const [radiusM, setRadiusM] = useState(savedRadiusM)
  const [chosenCenter, setChosenCenter] = useState(null)
  const { closeScreen, discardDialogProps } = useDiscardConfirmation(chosenCenter !== null || radiusM !== savedRadiusM)
  const center = chosenCenter ?? savedZone ?? userPosition
  const zone = center && { lat: center.lat, lon: center.lon, radiusM }
  const isLandscape = width > height

  function saveZone() {
    dispatch(updateProfile({ privacyZone: zone, beaconMode: route.params?.pendingBeaconMode ?? beaconMode }))
    closeScreen()
  }

  function removeZone() {
    dispatch(declinePrivacyZone())
    closeScreen()
  }

  return (
    <Screen title={t('privacyZone.title')} isFullWidth>
      <View style={isLandscape ? styles.row : styles.column}>
        <ZoneMap zone={zone} onCenterChange={setChosenCenter} />
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          <ZonePanel
            radiusM={radiusM}
            canSave={zone !== null}
            canRemove={savedZone !== null}
            onRadiusChange={setRadiusM}
            onSave={saveZone}
            onRemove={removeZone}
          />
        </View>
      </View>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  )
}

const createStyles = ({ sizes }) => ({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidePanel: { width: '45%' },
  bottomPanel: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth, maxHeight: '52%' }
})

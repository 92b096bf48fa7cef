import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { MissingPosition } from './MissingPosition'
import { NoNearbyStations } from './NoNearbyStations'
import { TabList } from './TabList'
import { selectNearbyLoadStatus } from '../../../store/stations'
import { Chip, OptionSheet, useFormatters, useUserPosition } from '../../../ui'
import { useNearbyRadiusOptions } from '../../../ui/settings'
import { useNearbyStationIds } from '../../../ui/stations'

export function NearbyTab() {
  const { t } = useTranslation()
  const { formatRadius } = useFormatters()
  const userPosition = useUserPosition()
  const stationIds = useNearbyStationIds()
  const loadStatus = useSelector(selectNearbyLoadStatus)
  const radiusOptions = useNearbyRadiusOptions()
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false)
  if (!userPosition) return <MissingPosition />

  const radius = formatRadius(radiusOptions.value)
  const openRadiusSheet = () => setIsRadiusSheetOpen(true)
  const radiusChip = (
    <Chip
      icon="radius-outline"
      label={t('lists.nearby.radius', { radius })}
      accessibilityHint={t('lists.nearby.changeRadius')}
      onPress={openRadiusSheet}
    />
  )
  return (
    <>
      {stationIds.length > 0 ? (
        <TabList stationIds={stationIds} hasFailed={loadStatus === 'failed'} accessory={radiusChip} />
      ) : (
        <NoNearbyStations loadStatus={loadStatus} radius={radius} onRadiusPress={openRadiusSheet} />
      )}
      <OptionSheet isVisible={isRadiusSheetOpen} onDismiss={() => setIsRadiusSheetOpen(false)} {...radiusOptions} />
    </>
  )
}

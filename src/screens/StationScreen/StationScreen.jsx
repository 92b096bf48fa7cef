import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { MissingStation } from './components/MissingStation'
import { PacketList } from './components/PacketList'
import { StationDetails } from './components/StationDetails'
import { StationMenu } from './components/StationMenu'
import { useShowOnMapAction } from './useShowOnMapAction'
import { acquireHistory, releaseHistory } from '../../store/history'
import { acquireStation, releaseStation } from '../../store/stations'
import { Screen, useVisibleEffect } from '../../ui'
import { useFollowAction, useStation } from '../../ui/stations'

export function StationScreen({ route }) {
  const { stationId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const station = useStation(stationId)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const followAction = useFollowAction(stationId, 'headerAccent')
  const showOnMapAction = useShowOnMapAction(station)
  const menuAction = { icon: 'dots-vertical', label: t('common.moreActions'), onPress: () => setIsMenuOpen(true) }

  useVisibleEffect(
    useCallback(() => {
      dispatch(acquireStation(stationId))
      dispatch(acquireHistory(stationId))
      return () => {
        dispatch(releaseStation(stationId))
        dispatch(releaseHistory(stationId))
      }
    }, [dispatch, stationId])
  )

  return (
    <Screen stationId={stationId} actions={[showOnMapAction, followAction, menuAction].filter(Boolean)}>
      {station ? (
        <PacketList key={stationId} stationId={stationId} header={<StationDetails station={station} />} />
      ) : (
        <MissingStation stationId={stationId} />
      )}
      <StationMenu stationId={stationId} isVisible={isMenuOpen} onDismiss={() => setIsMenuOpen(false)} />
    </Screen>
  )
}

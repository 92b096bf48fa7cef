import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { TabList } from './TabList'
import { selectFollowedIds } from '../../../store/follows'
import { selectHasFollowedMarkers, showFollowedOnMap } from '../../../store/map'
import { selectPlanLimits } from '../../../store/premium'
import { selectStationLoadStatus } from '../../../store/stations'
import { useStyles } from '../../../styles'
import { Chip, EmptyState, useUserPosition } from '../../../ui'
import { PremiumBanner } from '../../../ui/premium'

const selectHasFailed = state =>
  selectFollowedIds(state).some(stationId => selectStationLoadStatus(state, stationId) === 'failed')

export function FollowedTab({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const stationIds = useSelector(selectFollowedIds)
  const hasFailed = useSelector(selectHasFailed)
  const hasMarkers = useSelector(selectHasFollowedMarkers)
  const { maxFollowCount } = useSelector(selectPlanLimits)
  // Runs the GPS for the rows' distances.
  useUserPosition()

  if (stationIds.length === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('lists.followed.emptyTitle')}
        description={t('lists.followed.emptyDescription')}
        action={{ icon: 'map', label: t('lists.followed.openMap'), onPress: () => navigation.navigate('Map') }}
      />
    )
  }
  const mapChip = hasMarkers && (
    <Chip icon="map-marker-outline" label={t('station.showOnMap')} onPress={() => dispatch(showFollowedOnMap())} />
  )
  const footer =
    stationIds.length >= maxFollowCount ? <PremiumBanner reason="followLimit" style={styles.offer} /> : null
  return <TabList stationIds={stationIds} hasFailed={hasFailed} accessory={mapChip} footer={footer} />
}

const createStyles = ({ sizes }) => ({
  offer: { margin: sizes.margin }
})

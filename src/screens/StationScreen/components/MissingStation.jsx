import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectStationLoadStatus } from '../../../store/stations'
import { EmptyState, SkeletonList } from '../../../ui'
import { FeedFailure, useFollowAction } from '../../../ui/stations'
import { useRetry } from '../useRetry'

/** The page's content while the station is not in the store. */
export function MissingStation({ stationId }) {
  const { t } = useTranslation()
  const loadStatus = useSelector(state => selectStationLoadStatus(state, stationId))
  const { icon, label, onPress } = useFollowAction(stationId)
  const handleRetry = useRetry()

  if (loadStatus === 'loading') return <SkeletonList />
  if (loadStatus === 'failed') {
    return (
      <FeedFailure
        failureTitle={t('station.failed.title')}
        offlineDescription={t('station.offline.description', { stationId })}
        onRetry={handleRetry}
      />
    )
  }
  return (
    <EmptyState
      icon="access-point-off"
      title={t('station.notHeard')}
      description={t('station.unknownDescription', { stationId })}
      action={{ icon, label, onPress }}
    />
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { retryFeed } from '../../../store/stations'
import { EmptyState, SkeletonList } from '../../../ui'
import { FeedFailure } from '../../../ui/stations'

export function NoNearbyStations({ loadStatus, radius, onRadiusPress }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  if (loadStatus === 'loading') return <SkeletonList />
  if (loadStatus === 'failed') {
    const openRadio = () => navigation.navigate('Radio')
    return (
      <FeedFailure
        failureTitle={t('lists.nearby.failedTitle')}
        offlineDescription={t('lists.nearby.offlineDescription')}
        offlineAction={{ icon: 'radio-handheld', label: t('lists.nearby.openRadio'), onPress: openRadio }}
        onRetry={() => dispatch(retryFeed())}
      />
    )
  }
  return (
    <EmptyState
      icon="radar"
      title={t('lists.nearby.emptyTitle')}
      description={t('lists.nearby.emptyDescription', { radius })}
      action={{ icon: 'radius-outline', label: t('lists.nearby.changeRadius'), onPress: onRadiusPress }}
    />
  )
}

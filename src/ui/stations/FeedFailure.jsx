import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { EmptyState } from '../EmptyState'

/** The state of a screen that has no stored data to show, because the phone is offline or the request failed. */
export function FeedFailure({ failureTitle, offlineDescription, offlineAction, onRetry }) {
  const { t } = useTranslation()
  const isOffline = useSelector(selectIsOffline)
  return isOffline ? (
    <EmptyState
      icon="cloud-off-outline"
      title={t('station.offline.title')}
      description={offlineDescription}
      action={offlineAction}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={failureTitle}
      description={t('station.failed.description')}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  )
}

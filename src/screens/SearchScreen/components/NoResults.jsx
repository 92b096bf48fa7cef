import { useTranslation } from 'react-i18next'

import { NoMatch } from './NoMatch'
import { EmptyState, SkeletonList } from '../../../ui'
import { FeedFailure } from '../../../ui/stations'

export function NoResults({ query, status, onRetry }) {
  const { t } = useTranslation()
  if (status === 'idle') {
    return <EmptyState icon="magnify" title={t('search.idleTitle')} description={t('search.idleDescription')} />
  }
  if (status === 'loading') return <SkeletonList />
  if (status === 'loaded') return <NoMatch query={query} />
  return (
    <FeedFailure
      failureTitle={t('search.failedTitle')}
      offlineDescription={t('search.offlineDescription', { query })}
      onRetry={onRetry}
    />
  )
}

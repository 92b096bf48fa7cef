import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { NoResults } from './NoResults'
import {
  MAX_SEARCH_RESULT_COUNT,
  retrySearch,
  selectSearchQuery,
  selectSearchResultIds,
  selectSearchStatus
} from '../../../store/search'
import { useStyles } from '../../../styles'
import { Text, useUserPosition } from '../../../ui'
import { FeedBanner, StationList } from '../../../ui/stations'

export function SearchResults({ onStationPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const query = useSelector(selectSearchQuery).trim()
  const status = useSelector(selectSearchStatus)
  const stationIds = useSelector(selectSearchResultIds)
  const listRef = useRef(null)
  const handleRetry = () => dispatch(retrySearch())
  // Runs the GPS for the rows' distances.
  useUserPosition()

  useEffect(() => {
    listRef.current?.scrollToTop()
  }, [query])

  if (stationIds.length === 0) return <NoResults query={query} status={status} onRetry={handleRetry} />

  const banner = (
    <FeedBanner
      hasFailed={status === 'failed'}
      offlineMessage={t('search.offlineBanner')}
      failureMessage={t('search.failedBanner')}
      onRetry={handleRetry}
    />
  )
  const truncationHint = (
    <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
      {t('search.truncated')}
    </Text>
  )
  return (
    <StationList
      ref={listRef}
      stationIds={stationIds}
      onStationPress={onStationPress}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={banner}
      ListFooterComponent={stationIds.length === MAX_SEARCH_RESULT_COUNT ? truncationHint : null}
    />
  )
}

const createStyles = ({ sizes }) => ({
  hint: { padding: sizes.margin, textAlign: 'center' }
})

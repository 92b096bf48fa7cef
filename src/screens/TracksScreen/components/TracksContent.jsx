import { FlashList } from '@shopify/flash-list'
import { memo } from 'react'
import { useSelector } from 'react-redux'

import { ListHeader } from './ListHeader'
import { NoTracks } from './NoTracks'
import { PlanUsage } from './PlanUsage'
import { TrackRow } from './TrackRow'
import { selectHasRecording, selectTrackIds, selectTracksLoadStatus } from '../../../store/tracks'
import { FIXED_SCROLL_OFFSET, SkeletonList } from '../../../ui'

const getKey = trackId => trackId
const renderRow = ({ item }) => <TrackRow trackId={item} />

export const TracksContent = memo(function TracksContent() {
  const loadStatus = useSelector(selectTracksLoadStatus)
  const trackIds = useSelector(selectTrackIds)
  const hasRecording = useSelector(selectHasRecording)

  if (!hasRecording && loadStatus === 'loading') return <SkeletonList />
  if (!hasRecording && trackIds.length === 0) return <NoTracks />
  return (
    <FlashList
      data={trackIds}
      keyExtractor={getKey}
      renderItem={renderRow}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      ListHeaderComponent={ListHeader}
      ListFooterComponent={PlanUsage}
    />
  )
})

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { StartCard } from './StartCard'
import { loadTracks, selectTracksLoadStatus } from '../../../store/tracks'
import { EmptyState, ScrollContent, usePermission } from '../../../ui'
import { useStartAction } from '../useStartAction'

export function NoTracks() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const loadStatus = useSelector(selectTracksLoadStatus)
  const permission = usePermission('location')
  const startAction = useStartAction()

  if (loadStatus === 'failed') {
    return (
      <ScrollContent>
        <StartCard />
        <EmptyState
          isInline
          icon="file-alert-outline"
          title={t('tracks.loadFailed.title')}
          description={t('tracks.loadFailed.description')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => dispatch(loadTracks()) }}
        />
      </ScrollContent>
    )
  }
  if (permission.status === 'blocked' || permission.status === 'unavailable') {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('tracks.noPermission.title')}
        description={t('tracks.noPermission.description')}
        action={startAction}
      />
    )
  }
  return (
    <EmptyState
      icon="map-marker-path"
      title={t('tracks.none.title')}
      description={t('tracks.none.description')}
      action={startAction}
    />
  )
}

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { loadHistory, selectMessagesLoadStatus } from '../../store/messages'
import { EmptyState } from '../EmptyState'
import { SkeletonList } from '../SkeletonList'

/** Replaces a screen's content while the message history is loading or after it failed to load. */
export function HistoryPlaceholder() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const loadStatus = useSelector(selectMessagesLoadStatus)
  if (loadStatus === 'loading') return <SkeletonList />
  return (
    <EmptyState
      icon="message-alert-outline"
      title={t('messages.loadFailedTitle')}
      description={t('messages.loadFailedDescription')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => dispatch(loadHistory()) }}
    />
  )
}

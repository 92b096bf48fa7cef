import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'
import { ICON_BY_SERVICE_ID } from '../../../ui/messages'

export function EmptyConversation({ peer }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={ICON_BY_SERVICE_ID.get(peer) ?? 'message-text-outline'}
      title={t('messages.list.emptyTitle')}
      description={t('messages.conversation.emptyDescription')}
    />
  )
}

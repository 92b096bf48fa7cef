import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'
import { ICON_BY_SERVICE_ID, isSotaId } from '../../../ui/messages'

export function EmptyConversation({ peer }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={ICON_BY_SERVICE_ID.get(peer) ?? 'message-text-outline'}
      title={t('messages.list.emptyTitle')}
      description={t(isSotaId(peer) ? 'messages.conversation.sotaUsage' : 'messages.conversation.emptyDescription')}
    />
  )
}

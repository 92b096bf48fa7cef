import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCallsign } from '../../../store/profile'
import { EmptyState } from '../../../ui'

export function EmptyInbox({ newMessageAction }) {
  const { t } = useTranslation()
  const callsign = useSelector(selectCallsign)

  if (!callsign) {
    return (
      <EmptyState
        icon="message-text-outline"
        title={t('messages.list.noCallsignTitle')}
        description={t('messages.list.noCallsignDescription')}
      />
    )
  }
  return (
    <EmptyState
      icon="message-text-outline"
      title={t('messages.list.emptyTitle')}
      description={t('messages.list.emptyDescription', { callsign })}
      action={newMessageAction}
    />
  )
}

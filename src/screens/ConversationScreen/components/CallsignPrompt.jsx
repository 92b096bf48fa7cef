import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'
import { useRemedyAction } from '../../../ui/transmit'

export function CallsignPrompt({ peer }) {
  const { t } = useTranslation()
  const action = useRemedyAction()
  return (
    <EmptyState
      icon="account-circle-outline"
      title={t('messages.conversation.noCallsignTitle')}
      description={t('messages.conversation.noCallsignDescription', { peer })}
      action={action}
    />
  )
}

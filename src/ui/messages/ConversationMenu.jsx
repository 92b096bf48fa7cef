import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteConversation, markConversationRead } from '../../store/messages'
import { ConfirmDialog } from '../ConfirmDialog'
import { ActionSheet } from '../MenuSheet'

export function ConversationMenu({ peer, hasUnread = false, isVisible, onDismiss, onDeleted }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isConfirming, setIsConfirming] = useState(false)

  function handleDelete() {
    dispatch(deleteConversation(peer))
    onDeleted?.()
  }

  const actions = [
    hasUnread && {
      icon: 'message-check-outline',
      label: t('messages.actions.markRead'),
      onPress: () => dispatch(markConversationRead(peer))
    },
    {
      icon: 'information-outline',
      label: t('messages.actions.openStation'),
      onPress: () => navigation.navigate('Station', { stationId: peer })
    },
    { icon: 'delete-outline', label: t('messages.actions.deleteConversation'), onPress: () => setIsConfirming(true) }
  ]

  return (
    <>
      <ActionSheet stationId={peer} actions={actions.filter(Boolean)} isVisible={isVisible} onDismiss={onDismiss} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('messages.actions.deleteConversationTitle')}
        description={t('messages.actions.deleteConversationDescription', { peer })}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}

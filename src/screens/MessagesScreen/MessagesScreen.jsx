import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { ConversationList } from './components/ConversationList'
import { selectAreMessagesLoaded } from '../../store/messages'
import { selectCallsign } from '../../store/profile'
import { Screen } from '../../ui'
import { HistoryPlaceholder } from '../../ui/messages'

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation()
  const callsign = useSelector(selectCallsign)
  const areMessagesLoaded = useSelector(selectAreMessagesLoaded)
  const newMessageAction = {
    icon: 'square-edit-outline',
    label: t('messages.new'),
    onPress: () => navigation.navigate('NewMessage')
  }

  return (
    <Screen isTabScreen title={t('tabs.messages')} actions={callsign ? [newMessageAction] : []}>
      {areMessagesLoaded ? <ConversationList newMessageAction={newMessageAction} /> : <HistoryPlaceholder />}
    </Screen>
  )
}

import { useCallback } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useDispatch, useSelector } from 'react-redux'

import { CallsignPrompt } from './CallsignPrompt'
import { Composer } from './Composer'
import { EmptyConversation } from './EmptyConversation'
import { MessageList } from './MessageList'
import { closeConversation, openConversation, selectConversationMessages } from '../../../store/messages'
import { selectCallsign } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { useVisibleEffect } from '../../../ui'

export function Conversation({ peer }) {
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const callsign = useSelector(selectCallsign)
  const messages = useSelector(state => selectConversationMessages(state, peer))
  const hasMessages = messages.length > 0

  useVisibleEffect(
    useCallback(() => {
      dispatch(openConversation(peer))
      return () => dispatch(closeConversation(peer))
    }, [dispatch, peer])
  )

  if (!callsign && !hasMessages) return <CallsignPrompt peer={peer} />
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={styles.fill}>
        {hasMessages ? <MessageList messages={messages} /> : <EmptyConversation peer={peer} />}
      </View>
      <Composer peer={peer} />
    </KeyboardAvoidingView>
  )
}

const createStyles = () => ({
  fill: { flex: 1 }
})

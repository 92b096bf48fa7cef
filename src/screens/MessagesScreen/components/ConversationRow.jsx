import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDraft } from '../../../store/messages'
import { useStyles } from '../../../styles'
import { isSameDay } from '../../../tools/isSameDay'
import { spellCallsign } from '../../../tools/spellCallsign'
import { Callsign, CountBadge, Divider, Icon, ListRow, Text, useFormatters, useServerNow } from '../../../ui'
import { PeerAvatar, STYLE_BY_STATUS } from '../../../ui/messages'

function useMessageTime(message) {
  const { formatTime, formatDay } = useFormatters()
  const now = useServerNow()
  if (!message) return null
  return isSameDay(message.createdAt, now) ? formatTime(message.createdAt) : formatDay(message.createdAt, now)
}

export const ConversationRow = memo(function ConversationRow({ peer, lastMessage, unreadCount, onOpenMenu }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draft = useSelector(state => selectDraft(state, peer))
  const time = useMessageTime(lastMessage)

  const hasUnread = unreadCount > 0
  const isDraftShown = draft !== '' && !hasUnread
  const preview = isDraftShown ? t('messages.list.draft', { text: draft }) : lastMessage?.text
  const status = !isDraftShown && lastMessage?.direction === 'out' ? lastMessage.status : null
  const labelParts = [
    spellCallsign(peer),
    hasUnread && t('messages.list.unread', { count: unreadCount }),
    preview,
    status && t(`messages.status.${status}`),
    time
  ]

  const summary = (
    <View style={styles.texts}>
      <View style={styles.titleLine}>
        <Callsign stationId={peer} />
        <Text variant={hasUnread ? 'label' : 'caption'} color={hasUnread ? 'primary' : 'onSurfaceVariant'}>
          {time}
        </Text>
      </View>
      <View style={styles.previewLine}>
        {status && <Icon name={STYLE_BY_STATUS[status].icon} color={STYLE_BY_STATUS[status].color} size={16} />}
        {isDraftShown && <Icon name="pencil-outline" color="primary" size={16} />}
        <Text
          variant="secondary"
          color={hasUnread ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          style={styles.preview}
        >
          {preview}
        </Text>
        {hasUnread && <CountBadge count={unreadCount} />}
      </View>
    </View>
  )

  return (
    <>
      <ListRow
        aria-label={labelParts.filter(Boolean).join(', ')}
        leading={<PeerAvatar peer={peer} />}
        title={summary}
        trailing={null}
        onPress={() => navigation.navigate('Conversation', { peer })}
        onLongPress={() => onOpenMenu({ peer, hasUnread })}
      />
      <Divider />
    </>
  )
})

const createStyles = ({ space }) => ({
  texts: { gap: space / 4, paddingVertical: space / 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space
  },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: space / 2 },
  preview: { flex: 1 }
})

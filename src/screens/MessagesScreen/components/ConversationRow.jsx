import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDraft } from '../../../store/messages'
import { useStyles } from '../../../styles'
import { isSameDay } from '../../../tools/isSameDay'
import { spellCallsign } from '../../../tools/spellCallsign'
import { Callsign, CountBadge, Icon, SummaryRow, Text, useFormatters, useServerNow } from '../../../ui'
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

  const timeText = (
    <Text variant={hasUnread ? 'label' : 'caption'} color={hasUnread ? 'primary' : 'onSurfaceVariant'}>
      {time}
    </Text>
  )
  const openMenu = () => onOpenMenu({ peer, hasUnread })

  return (
    <SummaryRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
      leading={<PeerAvatar peer={peer} />}
      title={<Callsign stationId={peer} />}
      titleAccessory={timeText}
      onPress={() => navigation.navigate('Conversation', { peer })}
      onLongPress={openMenu}
      onAccessibilityAction={openMenu}
    >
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
    </SummaryRow>
  )
})

const createStyles = () => ({
  preview: { flex: 1 }
})

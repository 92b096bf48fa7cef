import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DaySeparator } from './DaySeparator'
import { MessageStatus } from './MessageStatus'
import { useStyles } from '../../../styles'
import { Text, Touchable } from '../../../ui'

export const MessageRow = memo(function MessageRow({ message, isFirstOfDay, onOpenMenu }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { id, text, direction, createdAt } = message
  const isOutgoing = direction === 'out'
  const openMenu = () => onOpenMenu(id)

  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
      {isFirstOfDay && <DaySeparator timestamp={createdAt} />}
      <Touchable
        aria-label={isOutgoing ? t('messages.conversation.ownMessage', { text }) : text}
        style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}
        onPress={openMenu}
        onLongPress={openMenu}
      >
        <Text color={isOutgoing ? 'onPrimaryContainer' : 'onSurface'}>{text}</Text>
      </Touchable>
      <MessageStatus message={message} />
    </View>
  )
})

const createStyles = ({ colors, space, sizes }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: sizes.margin },
  outgoingRow: { alignItems: 'flex-end' },
  bubble: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '82%',
    paddingHorizontal: space * 1.75,
    paddingVertical: space * 1.25,
    borderRadius: space * 2.5
  },
  incomingBubble: { borderBottomLeftRadius: space * 0.75, backgroundColor: colors.surfaceVariant },
  outgoingBubble: { borderBottomRightRadius: space * 0.75, backgroundColor: colors.primaryContainer }
})

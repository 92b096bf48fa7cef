import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { MessageMenu } from './MessageMenu'
import { MessageRow } from './MessageRow'
import { useStyles } from '../../../styles'
import { isSameDay } from '../../../tools/isSameDay'
import { IconButton } from '../../../ui'
import { NotificationOffer } from '../../../ui/messages'
import { useLatestMessageScroll } from '../useLatestMessageScroll'

const PAGE_MESSAGE_COUNT = 100

const getMessageKey = message => message.id

/** Shows `messages` (oldest first). The list is inverted, so its end stays in view while the keyboard resizes it. */
export function MessageList({ messages }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [rowCount, setRowCount] = useState(PAGE_MESSAGE_COUNT)
  // The menu keeps its message while it slides out.
  const [menu, setMenu] = useState(null)
  const rows = useMemo(() => messages.slice(-rowCount).reverse(), [messages, rowCount])
  const { listRef, isScrolledBack, handleScroll, scrollToLatest } = useLatestMessageScroll(rows[0])

  const openMenu = useCallback(messageId => {
    Keyboard.dismiss()
    setMenu({ messageId, isVisible: true })
  }, [])

  function renderRow({ item: message, index }) {
    const earlierMessage = rows[index + 1]
    const isFirstOfDay = !earlierMessage || !isSameDay(earlierMessage.createdAt, message.createdAt)
    return <MessageRow message={message} isFirstOfDay={isFirstOfDay} onOpenMenu={openMenu} />
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getMessageKey}
        renderItem={renderRow}
        ListHeaderComponent={NotificationOffer}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => setRowCount(rows.length + PAGE_MESSAGE_COUNT)}
        onScroll={handleScroll}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-double-down"
          color="primary"
          label={t('messages.conversation.scrollToLatest')}
          onPress={scrollToLatest}
          style={styles.scrollButton}
        />
      )}
      {menu && <MessageMenu {...menu} onDismiss={() => setMenu({ ...menu, isVisible: false })} />}
    </View>
  )
}

const createStyles = ({ colors, space, floatingShadow }) => ({
  container: { flex: 1 },
  content: { paddingVertical: space / 2 },
  scrollButton: {
    position: 'absolute',
    right: space * 1.5,
    bottom: space * 1.5,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  }
})

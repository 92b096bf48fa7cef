import { FlashList } from '@shopify/flash-list'
import { useCallback, useState } from 'react'
import { useSelector } from 'react-redux'

import { ConversationRow } from './ConversationRow'
import { EmptyInbox } from './EmptyInbox'
import { InboxBanner } from './InboxBanner'
import { selectConversations } from '../../../store/messages'
import { FIXED_SCROLL_OFFSET } from '../../../ui'
import { ConversationMenu, NotificationOffer } from '../../../ui/messages'

const LIST_HEADER = (
  <>
    <InboxBanner />
    <NotificationOffer />
  </>
)

const getConversationKey = conversation => conversation.peer

export function ConversationList({ newMessageAction }) {
  const conversations = useSelector(selectConversations)
  // The menu keeps its conversation while it slides out.
  const [menu, setMenu] = useState(null)

  const openMenu = useCallback(conversation => setMenu({ ...conversation, isVisible: true }), [])
  const renderRow = useCallback(({ item }) => <ConversationRow {...item} onOpenMenu={openMenu} />, [openMenu])

  return (
    <>
      {conversations.length === 0 ? (
        <>
          <InboxBanner />
          <EmptyInbox newMessageAction={newMessageAction} />
        </>
      ) : (
        <FlashList
          data={conversations}
          keyExtractor={getConversationKey}
          renderItem={renderRow}
          ListHeaderComponent={LIST_HEADER}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        />
      )}
      {menu && <ConversationMenu {...menu} onDismiss={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  )
}

import { fireEvent, screen } from '@testing-library/react-native'

import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { addInboxMessage } from '../../../test/support/messages/messagesStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectUnreadCount, setDraft } from '../../store/messages'

function renderMessages(arrange = ({ services }) => addInboxMessage(services)) {
  return renderApp({ tab: 'Messages', profile: OPERATOR_PROFILE, settings: { notifyMessages: false }, arrange })
}

const getButton = name => screen.getByRole('button', { name })

it('leads to the Profile when there is no callsign', async () => {
  const { user } = await renderApp({ tab: 'Messages' })

  await user.press(getButton('Open Profile'))

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected()
})

it('shows the last line and the unread count in the row and on the tab', async () => {
  await renderMessages()

  expect(getButton(/^Q 2 D E F, 1 unread, hi, /)).toBeOnTheScreen()
  expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen()
})

it('opens a conversation with its draft', async () => {
  const { user } = await renderMessages(({ store }) => store.dispatch(setDraft({ peer: 'Q2DEF', text: 'QSY?' })))

  await user.press(getButton('Q 2 D E F, Draft: QSY?'))

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('QSY?')
})

it('marks a conversation as read from its menu', async () => {
  const { store, user } = await renderMessages()

  await user.longPress(getButton(/^Q 2 D E F/))
  await user.press(getButton('Mark as read'))

  expect(selectUnreadCount(store.getState())).toBe(0)
})

it('opens the menu of a conversation through a screen reader action', async () => {
  await renderMessages()

  fireEvent(getButton(/^Q 2 D E F/), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } })

  expect(await screen.findByRole('button', { name: 'Mark as read' })).toBeOnTheScreen()
})

it('deletes a conversation after a confirmation', async () => {
  const { user } = await renderMessages()
  await user.longPress(getButton(/^Q 2 D E F/))
  await user.press(getButton('Delete conversation'))
  await advanceTime(1000)

  await user.press(getButton('Delete'))
  await advanceTime(1000)

  expect(screen.getByText('No messages yet')).toBeOnTheScreen()
})

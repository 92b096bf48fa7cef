import { isAnyOf } from '@reduxjs/toolkit'

import {
  appendMessages,
  markConversationDeleted,
  markConversationRead,
  openConversation,
  showBanner
} from './messagesSlice'
import { i18n } from '../../i18n'
import { subscribeWhile } from '../effects'
import { selectHasPermission } from '../permissions'
import { requestRoute, selectAreEffectsStarted, selectIsForeground } from '../runtime'
import { selectNotifyMessages } from '../settings'

const SUMMARY_ALERT_ID = 'messages'

const getConversationAlertId = peer => `messages:${peer}`

/** Messages that arrive together share one alert, so that a backlog causes one alert instead of many. */
function buildAlert(messages) {
  const count = messages.length
  const peers = [...new Set(messages.map(message => message.peer))]
  if (peers.length > 1) {
    const route = { name: 'Tabs', params: { screen: 'Messages' } }
    return { id: SUMMARY_ALERT_ID, title: i18n.t('messages.alerts.summary', { count }), body: peers.join(', '), route }
  }

  const { peer, text } = messages[count - 1]
  const title = count === 1 ? peer : i18n.t('messages.alerts.fromPeer', { peer, count })
  return { id: getConversationAlertId(peer), title, body: text, route: { name: 'Conversation', params: { peer } } }
}

async function showAlert({ payload: messages }, { dispatch, getState, extra: { notifications } }) {
  const unreadMessages = messages.filter(message => message.isUnread)
  if (unreadMessages.length === 0 || !selectNotifyMessages(getState())) return

  const alert = buildAlert(unreadMessages)
  if (selectIsForeground(getState())) {
    dispatch(showBanner(alert))
  } else if (selectHasPermission(getState(), 'notifications')) {
    await notifications.show({ ...alert, channel: { id: 'messages', name: i18n.t('tabs.messages') } })
  }
}

function cancelNotifications({ payload: peer }, { extra: { notifications } }) {
  return Promise.all([notifications.cancel(getConversationAlertId(peer)), notifications.cancel(SUMMARY_ALERT_ID)])
}

export function registerAlertListeners(startListening) {
  startListening({ actionCreator: appendMessages, effect: showAlert })
  startListening({
    matcher: isAnyOf(openConversation, markConversationRead, markConversationDeleted),
    effect: cancelNotifications
  })
  subscribeWhile(startListening, {
    selectIsActive: selectAreEffectsStarted,
    subscribe: ({ dispatch, extra }) => extra.notifications.subscribeToPresses(route => dispatch(requestRoute(route)))
  })
}

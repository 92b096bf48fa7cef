import { MINUTE_MS } from '@widepath/domain'

import { selectAreMessagesLoaded, setDraft } from '../../../src/store/messages'
import { appendMessages, dismissBanner, setLoadStatus } from '../../../src/store/messages/messagesSlice'
import { connectFakeTnc } from '../../fakes/connectFakeTnc'
import { OPERATOR_PROFILE } from '../../preview/phone/presets'

const PEER = 'QK6TRV-9'
const OWN_STATION_ID = 'QA6XYZ-7'

const SUMMIT_HISTORY = [
  { ageMinutes: 39, text: 'Are you coming up to the summit?', status: 'acked' },
  { ageMinutes: 37, text: 'On my way, about 40 minutes out', via: 'rf' },
  {
    ageMinutes: 20,
    text: 'Gate is closed, park at the lower lot',
    status: 'failed',
    failureReason: 'noAck',
    retries: 3
  },
  { ageMinutes: 3, text: 'Was in the tunnel. Say again?', via: 'rf' },
  { ageMinutes: 1, text: 'Park at the lower lot', status: 'sent', via: 'both', repeatedBy: ['QN6DBL-3'] },
  { ageMinutes: 0, text: 'Bring the spare coax', status: 'queued' }
]

const STATUS_HISTORY = [
  { ageMinutes: 4400, text: 'Net tonight at 19:30 on 146.520', ownStationId: 'QA6XYZ-9' },
  { ageMinutes: 1450, text: 'Checking in from the ridge', status: 'rejected' },
  { ageMinutes: 1440, text: 'QSL', status: 'acked', ownStationId: 'QA6XYZ-9' },
  { ageMinutes: 9, text: 'Anyone on frequency?', status: 'failed', failureReason: 'networkUnreachable' },
  { ageMinutes: 2, text: 'Trying 2 m now', status: 'sent', retries: 2, repeatedBy: ['QN6DBL-3', 'QW6TAM-4'] }
]

const INBOX_HISTORY = [
  { ageMinutes: 9000, peer: 'QJ6REJ', text: 'Are you still selling the TNC?', status: 'rejected' },
  { ageMinutes: 1500, peer: 'QA6JLS', text: 'Thanks for the contact, 73', status: 'acked' },
  { ageMinutes: 95, peer: 'WXBOT', text: 'Berkeley CA. Today, patchy fog then sunny, high 64' },
  { ageMinutes: 14, peer: 'QG6HKE-7', text: 'Great view from the ridge today', isUnread: true },
  { ageMinutes: 12, peer: 'QG6HKE-7', text: 'Heading down soon', isUnread: true },
  ...SUMMIT_HISTORY
]

const LONG_HISTORY = Array.from({ length: 10_000 }, (_, index) => ({
  ageMinutes: 10_000 - index,
  text: `Checkpoint report ${index + 1}`,
  status: index % 3 === 0 ? 'acked' : 'received'
}))

function buildMessage({ ageMinutes, status = 'received', ...fields }, index) {
  return {
    id: `message-${index}`,
    peer: PEER,
    ownStationId: OWN_STATION_ID,
    direction: status === 'received' ? 'in' : 'out',
    msgNo: String(index + 1),
    status,
    failureReason: null,
    retries: 0,
    via: 'internet',
    repeatedBy: [],
    createdAt: Date.now() - ageMinutes * MINUTE_MS,
    isUnread: false,
    isDeleted: false,
    ...fields
  }
}

const arrangeHistory =
  (history, draft) =>
  async ({ store, waitForState }) => {
    await waitForState(selectAreMessagesLoaded)
    store.dispatch(appendMessages(history.map(buildMessage)))
    store.dispatch(dismissBanner())
    if (draft) store.dispatch(setDraft({ peer: PEER, ...draft }))
  }

const replaceKeyListing = getAllKeys => services => Object.assign(services.storage, { getAllKeys })
const simulateOffline = ({ disconnectNetwork }) => disconnectNetwork()

function receiveMessage({ services }, sender, text) {
  services.inbox.addMessage({ sender, addressee: OWN_STATION_ID, text })
}

const submitRecipient =
  peer =>
  async ({ typeText, tap }) => {
    await typeText('messages.recipient.label', peer)
    await tap('messages.recipient.writeTo', { peer })
  }

const LIST_SCENE = {
  tab: 'Messages',
  profile: OPERATOR_PROFILE,
  arrange: arrangeHistory(INBOX_HISTORY, { peer: 'QA6JLS', text: 'Same time next week?' })
}
const LIST_STATES = [
  { name: 'list' },
  { name: 'listEmpty', arrange: null },
  { name: 'listNoCallsign', profile: null, arrange: null },
  { name: 'listOffline', act: simulateOffline },
  { name: 'listLoading', configure: replaceKeyListing(() => new Promise(() => {})), arrange: null },
  { name: 'listNotificationOffer', permissions: { notifications: 'requestable' } },
  { name: 'listMenu', act: ({ longPress }) => longPress('Heading down soon') },
  {
    name: 'listDelete',
    async act({ longPress, tap }) {
      await longPress('Heading down soon')
      await tap('messages.actions.deleteConversation')
    }
  }
]

const CONVERSATION_SCENE = {
  route: { name: 'Conversation', params: { peer: PEER } },
  profile: OPERATOR_PROFILE,
  arrange: arrangeHistory(SUMMIT_HISTORY, { text: 'See you there' })
}
const CONVERSATION_STATES = [
  { name: 'conversation' },
  { name: 'statuses', arrange: arrangeHistory(STATUS_HISTORY) },
  { name: 'service', route: { name: 'Conversation', params: { peer: 'WXBOT' } }, arrange: null },
  {
    name: 'tooLong',
    act: ({ typeText }) =>
      typeText('messages.composer.label', 'The gate is closed, so park at the lower lot and take the east trail')
  },
  { name: 'forbiddenCharacter', act: ({ typeText }) => typeText('messages.composer.label', 'ETA ~20 min') },
  { name: 'messageMenu', act: ({ longPress }) => longPress('Gate is closed, park at the lower lot') },
  { name: 'banner', act: controls => receiveMessage(controls, 'QG6HKE-7', 'Great view from the ridge today') },
  { name: 'notificationOffer', permissions: { notifications: 'requestable' } },
  { name: 'noCallsign', profile: null, arrange: null },
  { name: 'licenseUnconfirmed', profile: { ...OPERATOR_PROFILE, licenseConfirmed: false } },
  { name: 'tncDisconnected', profile: { ...OPERATOR_PROFILE, transmitVia: 'rf' } },
  { name: 'onePath', profile: { ...OPERATOR_PROFILE, transmitVia: 'both' } },
  { name: 'offline', act: simulateOffline },
  {
    name: 'offlineWithRadio',
    profile: { ...OPERATOR_PROFILE, transmitVia: 'both' },
    async act(controls) {
      await connectFakeTnc(controls.store)
      simulateOffline(controls)
    }
  },
  {
    name: 'summitSpot',
    route: { name: 'Conversation', params: { peer: 'SOTA' } },
    arrange: ({ store }) => connectFakeTnc(store),
    act: simulateOffline
  },
  { name: 'notAddressable', route: { name: 'Conversation', params: { peer: 'AID 3' } }, arrange: null },
  {
    name: 'longConversation',
    arrange: arrangeHistory(LONG_HISTORY),
    act: controls => receiveMessage(controls, PEER, 'That was the last runner')
  },
  {
    name: 'scrolledBack',
    arrange: arrangeHistory(LONG_HISTORY),
    async act({ scrollTo }) {
      for (const number of [9994, 9992, 9990]) await scrollTo(`Checkpoint report ${number}`)
    }
  }
]

const NEW_MESSAGE_SCENE = { ...LIST_SCENE, tab: null, route: { name: 'NewMessage' } }
const NEW_MESSAGE_STATES = [
  { name: 'new' },
  { name: 'newServices', position: null, arrange: null },
  { name: 'newFiltered', act: ({ typeText }) => typeText('messages.recipient.label', 'QK6') },
  { name: 'newInvalid', act: submitRecipient('QK6TRV/P') },
  { name: 'newUnknown', act: submitRecipient('WXBOTT') }
]

export const scenes = [
  ...LIST_STATES.map(state => ({ ...LIST_SCENE, ...state })),
  ...CONVERSATION_STATES.map(state => ({ ...CONVERSATION_SCENE, ...state })),
  ...NEW_MESSAGE_STATES.map(state => ({ ...NEW_MESSAGE_SCENE, ...state })),
  { ...LIST_SCENE, name: 'loadFailed', arrange: null, act: ({ store }) => store.dispatch(setLoadStatus('failed')) }
]

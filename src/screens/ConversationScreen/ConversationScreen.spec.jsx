import { act, fireEvent, screen } from '@testing-library/react-native'
import { DAY_MS, MINUTE_MS } from '@widepath/domain'

import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import { OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { addInboxMessage, getInternetPayloads, updateLastDelivery } from '../../../test/support/messages/messagesStore'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectUnreadCount } from '../../store/messages'
import { selectHasPermission } from '../../store/permissions'
import { selectProfile } from '../../store/profile'

function renderConversation({ peer = 'Q2DEF', profile, ...options } = {}) {
  const route = { name: 'Conversation', params: { peer } }
  return renderApp({ route, profile: { ...OPERATOR_PROFILE, ...profile }, ...options })
}

const getButton = name => screen.getByRole('button', { name })
const typeMessage = text => fireEvent.changeText(screen.getByLabelText('Message'), text)

async function renderSentMessage(options) {
  const app = await renderConversation(options)
  typeMessage('hello')
  await app.user.press(getButton('Send'))
  await advanceTime(100)
  return app
}

async function deleteSentMessage(user) {
  await user.longPress(getButton('You: hello'))
  await user.press(getButton('Delete'))
}

describe('composer', () => {
  it('sends the typed text and clears the field', async () => {
    const { services } = await renderSentMessage()

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :hello{1'])
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  it('counts an emoji as one character', async () => {
    await renderConversation()

    typeMessage('73 👋')

    expect(screen.getByText('4/67')).toBeOnTheScreen()
  })

  it.each([
    ['Use at most 67 characters.', {}, 'x'.repeat(68)],
    ['Too long for one packet. Remove a few emoji.', {}, '👋'.repeat(67)],
    ['APRS can’t carry line breaks, tabs or the characters { | ~', {}, 'one\ntwo'],
    ['Invalid passcode', { profile: { passcode: 1 } }, 'hi'],
    ['Connect your TNC to transmit by radio.', { profile: { transmitVia: 'rf' } }, 'hi'],
    ['This name can’t receive messages.', { peer: 'AID 3' }, 'hi'],
    ['That’s your own station.', { peer: 'Q1ABC-7' }, 'hi']
  ])('disables Send with the reason "%s"', async (expectedReason, options, text) => {
    await renderConversation(options)

    typeMessage(text)

    expect(getButton('Send')).toBeDisabled()
    expect(screen.getByText(expectedReason)).toBeOnTheScreen()
  })

  it('offers a TNC instead of the passcode form while offline', async () => {
    const { services } = await renderConversation({ profile: { passcode: null } })

    await act(async () => services.network.setValue(false))

    expect(getButton('Connect a TNC')).toBeOnTheScreen()
  })

  it('names the remaining path when one of two is unavailable', async () => {
    await renderConversation({ profile: { transmitVia: 'both' } })

    expect(screen.getByText('Sending over the internet only: your TNC isn’t connected.')).toBeOnTheScreen()
  })
})

describe('composer with a connected TNC that is not a transmit path', () => {
  const renderWithTnc = profile => renderConversation({ profile, arrange: ({ store }) => connectFakeTnc(store) })

  it('does not offer RF while the internet path works', async () => {
    await renderWithTnc()

    expect(screen.queryByText('Transmit by radio')).toBeNull()
  })

  it('adds RF to the internet path on request while offline', async () => {
    const { services, store, user } = await renderWithTnc()
    await act(async () => services.network.setValue(false))

    await user.press(getButton('Transmit by radio'))

    expect(selectProfile(store.getState()).transmitVia).toBe('both')
  })

  it('replaces the internet path with RF on request when there is no passcode', async () => {
    const { store, user } = await renderWithTnc({ passcode: null })

    await user.press(getButton('Transmit by radio'))

    expect(selectProfile(store.getState()).transmitVia).toBe('rf')
  })
})

describe('composer for a service', () => {
  it('shows an example of the message syntax', async () => {
    await renderConversation({ peer: 'SOTA' })

    expect(screen.getByText('G/LD-001 145.500 FM')).toBeOnTheScreen()
  })

  it('disables autocorrection', async () => {
    await renderConversation({ peer: 'SOTA' })

    expect(screen.getByLabelText('Message')).toHaveProp('autoCorrect', false)
  })
})

describe('outgoing message', () => {
  it.each([
    [{ status: 'sent', transmitCount: 3 }, / · Sent 3 times$/],
    [{ status: 'acked' }, / · Delivered$/],
    [{ status: 'rejected' }, / · Rejected · Retry$/],
    [{ status: 'failed', failureReason: 'noAck', transmitCount: 4 }, / · No answer after 4 tries · Retry$/],
    [{ status: 'failed', failureReason: 'loginRefused' }, 'The APRS network didn’t accept your callsign.']
  ])('with the delivery %j shows %s', async (delivery, expectedText) => {
    const { services } = await renderSentMessage()

    act(() => updateLastDelivery(services, delivery))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('names the digipeater that repeated it', async () => {
    const { services } = await renderSentMessage({
      profile: { transmitVia: 'rf' },
      arrange: ({ store }) => connectFakeTnc(store)
    })

    act(() => services.tnc.receiveLine('Q1ABC-7>APZWDP,Q3DIG*,WIDE2-1::Q2DEF    :hello{1'))

    expect(screen.getByText(/ · Sent · repeated by Q3DIG$/)).toBeOnTheScreen()
  })

  it('is retried from its menu', async () => {
    const { services, user } = await renderSentMessage()
    act(() => updateLastDelivery(services, { status: 'rejected' }))

    await user.longPress(getButton('You: hello'))
    await user.press(screen.getByText('Retry'))
    await advanceTime(MINUTE_MS)

    expect(getInternetPayloads(services)).toHaveLength(2)
  })

  it('is copied from its menu', async () => {
    const { services, user } = await renderSentMessage()

    await user.longPress(getButton('You: hello'))
    await user.press(getButton('Copy text'))

    expect(services.device.clipboardText).toBe('hello')
  })

  it('is deleted from its menu', async () => {
    const { user } = await renderSentMessage()

    await deleteSentMessage(user)

    expect(screen.queryByLabelText('You: hello')).toBeNull()
  })

  it('is restored by Undo after its deletion', async () => {
    const { user } = await renderSentMessage()
    await deleteSentMessage(user)

    await user.press(getButton('Undo'))

    expect(getButton('You: hello')).toBeOnTheScreen()
  })
})

describe('incoming message', () => {
  const renderIncomingMessage = changes =>
    renderConversation({ arrange: ({ services }) => addInboxMessage(services, changes) })

  it('is marked as read', async () => {
    const { store } = await renderIncomingMessage()

    expect(getButton('hi')).toBeOnTheScreen()
    expect(selectUnreadCount(store.getState())).toBe(0)
  })

  it('is labelled with its addressee if that is another own SSID', async () => {
    await renderIncomingMessage({ addressee: 'Q1ABC-9' })

    expect(screen.getByLabelText(/ · to Q 1 A B C - 9$/)).toHaveTextContent(/ · to Q1ABC-9$/)
  })

  it('appears under the day of its arrival', async () => {
    await renderIncomingMessage({ receivedAt: Date.now() - DAY_MS })

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen()
  })

  it('from another peer shows a banner that opens its conversation', async () => {
    const { services, user } = await renderConversation()
    await act(async () => addInboxMessage(services, { sender: 'Q3GHI' }))

    await user.press(getButton('Q3GHI'))

    expect(screen.getByRole('heading', { name: 'Q 3 G H I' })).toBeOnTheScreen()
  })
})

describe('notification permission', () => {
  it('is not offered before the first message', async () => {
    await renderConversation()

    expect(screen.queryByText('Allow notifications')).toBeNull()
  })

  it('is requested when the user accepts the offer', async () => {
    const { store, user } = await renderSentMessage()

    await user.press(getButton('Allow notifications'))

    expect(selectHasPermission(store.getState(), 'notifications')).toBe(true)
  })

  it('is no longer offered once declined', async () => {
    const { user } = await renderSentMessage()

    await user.press(getButton('Not now'))

    expect(screen.queryByText('Allow notifications')).toBeNull()
  })
})

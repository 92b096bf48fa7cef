import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { deleteMessage, retryMessage, selectCanRetry, selectConversations } from '.'
import {
  addInboxAck,
  addInboxMessage,
  getInternetPayloads,
  getMessages,
  getRfPayloads,
  getStatuses,
  getTexts,
  restartApp,
  sendText,
  startRadioStore
} from '../../../test/support/messages/messagesStore'

describe('receiving by RF', () => {
  it('attributes a third-party message to its author and acks the author', async () => {
    const { store, services } = await startRadioStore()

    services.tnc.receiveLine('Q3GW-10>APRS,WIDE1-1:}WXBOT>APRS,TCPIP,Q3GW-10*::Q1ABC-7  :Dry, high 18{K7')
    await jest.advanceTimersByTimeAsync(3000)

    expect(getMessages(store, 'WXBOT')).toMatchObject([{ text: 'Dry, high 18', via: 'rf' }])
    expect(getRfPayloads(services)).toEqual([':WXBOT    :ackK7'])
  })

  it('writes the ack 2 s after the message, when the peer can receive again', async () => {
    const { services } = await startRadioStore()

    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :hello{9')

    await jest.advanceTimersByTimeAsync(1900)
    expect(getRfPayloads(services)).toEqual([])
    await jest.advanceTimersByTimeAsync(200)
    expect(getRfPayloads(services)).toEqual([':Q2DEF    :ack9'])
  })

  it('gives copies at 0, 2 and 63 s one bubble, one notification and two acks', async () => {
    const { store, services } = await startRadioStore()
    await services.permissions.request('notifications')
    services.appState.setValue(false)
    await jest.advanceTimersByTimeAsync(0)

    services.tnc.receiveLine('Q2DEF>APRS,WIDE1-1::Q1ABC-7  :hello{9')
    await jest.advanceTimersByTimeAsync(2000)
    services.tnc.receiveLine('Q2DEF>APRS,Q3DIG,WIDE1*::Q1ABC-7  :hello{9')
    await jest.advanceTimersByTimeAsync(61_000)
    services.tnc.receiveLine('Q2DEF>APRS,WIDE1-1::Q1ABC-7  :hello{9')
    await jest.advanceTimersByTimeAsync(3000)

    expect(getTexts(store)).toEqual(['hello'])
    expect(services.notifications.shownNotifications).toHaveLength(1)
    expect(getRfPayloads(services)).toEqual([':Q2DEF    :ack9', ':Q2DEF    :ack9'])
  })

  it('shows and acks a message to CALL-0 when the SSID is 0', async () => {
    const { store, services } = await startRadioStore({ ssid: 0 })

    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-0  :hi{3')
    await jest.advanceTimersByTimeAsync(3000)

    expect(getTexts(store)).toEqual(['hi'])
    expect(services.tnc.transmittedLines).toEqual(['Q1ABC>APZWDP,WIDE1-1,WIDE2-1::Q2DEF    :ack3'])
  })

  it('treats a digipeated copy of a message to another own SSID as a repeat, not as incoming', async () => {
    const { store, services } = await startRadioStore()
    await sendText(store, 'test', 'Q1ABC-2')

    services.tnc.receiveLine('Q1ABC-7>APZWDP,Q3DIG,WIDE1*,WIDE2-1::Q1ABC-2  :test{1')
    await jest.advanceTimersByTimeAsync(10_000)

    expect(selectConversations(store.getState())).toMatchObject([
      { peer: 'Q1ABC-2', lastMessage: { direction: 'out', repeatedBy: ['Q3DIG'] } }
    ])
    expect(getRfPayloads(services)).toEqual([':Q1ABC-2  :test{1'])
  })

  it.each([
    ['a message for another callsign', 'Q2DEF>APRS::Q3GHI    :hi{1'],
    ['a bulletin', 'Q2DEF>APRS::BLN1     :net at 19:00{1'],
    ['a telemetry definition', 'Q2DEF>APRS::Q1ABC-7  :PARM.Battery{1'],
    ['an ack of nothing', 'Q2DEF>APRS::Q1ABC-7  :ack1']
  ])('neither shows nor acks %s', async (_description, line) => {
    const { store, services } = await startRadioStore()

    services.tnc.receiveLine(line)
    await jest.advanceTimersByTimeAsync(3000)

    expect(selectConversations(store.getState())).toEqual([])
    expect(getRfPayloads(services)).toEqual([])
  })
})

describe('reply-acks', () => {
  async function startWithEightMessages() {
    const app = await startRadioStore()
    for (let msgNo = 1; msgNo <= 8; msgNo++) await sendText(app.store, `message ${msgNo}`)
    await jest.advanceTimersByTimeAsync(24_000)
    return app
  }

  it('strips the suffix, acks message 07 and echoes the whole identifier', async () => {
    const { store, services } = await startWithEightMessages()

    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :on my way{AB}07')
    await jest.advanceTimersByTimeAsync(3000)

    expect(getTexts(store).at(-1)).toBe('on my way')
    expect(getStatuses(store).slice(5)).toEqual(['sent', 'acked', 'sent', 'received'])
    expect(getRfPayloads(services).at(-1)).toBe(':Q2DEF    :ackAB}07')
  })

  it('acks message 08 without a second bubble when the retry ends in }08', async () => {
    const { store, services } = await startWithEightMessages()

    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :on my way{AB}07')
    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :on my way{AB}08')

    expect(getStatuses(store).slice(5)).toEqual(['sent', 'acked', 'acked', 'received'])
  })
})

describe('sending by RF', () => {
  it('delivers without a passcode or a network', async () => {
    const { store, services } = await startRadioStore({ passcode: null })
    services.network.setValue(false)
    await sendText(store)

    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :ack1')
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS)

    expect(getMessages(store)).toMatchObject([{ status: 'acked', via: 'rf' }])
    expect(getRfPayloads(services)).toEqual([':Q2DEF    :hello{1'])
  })

  it("accepts an ack after the phone's clock was set back", async () => {
    const { store, services } = await startRadioStore()
    await sendText(store)
    jest.setSystemTime(Date.now() - HOUR_MS)

    services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :ack1')

    expect(getStatuses(store)).toEqual(['acked'])
  })

  it('fails after 3 retries and 210 s', async () => {
    const { store } = await startRadioStore()
    await sendText(store)

    await jest.advanceTimersByTimeAsync(209_000)
    expect(getStatuses(store)).toEqual(['sent'])
    await jest.advanceTimersByTimeAsync(1000)
    expect(getMessages(store)).toMatchObject([{ status: 'failed', failureReason: 'noAck', retries: 3 }])
  })

  it('does not transmit again when the app was killed right after the ack', async () => {
    const app = await startRadioStore()
    await sendText(app.store)
    app.services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :ack1')
    await app.store.dispatch((_dispatch, _getState, { storage }) => storage.flushWrites())

    const { store, services } = await restartApp(app)
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS)

    expect(getStatuses(store)).toEqual(['acked'])
    expect(getRfPayloads(services)).toEqual([])
  })
})

describe('both paths', () => {
  it('ends the RF retries when the ack arrives over the internet', async () => {
    const { store, services } = await startRadioStore({ transmitVia: 'both' })
    await sendText(store)

    addInboxAck(services)
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS)

    expect(getMessages(store)).toMatchObject([{ status: 'acked', via: 'both' }])
    expect(getRfPayloads(services)).toEqual([':Q2DEF    :hello{1'])
  })

  it('repeats the RF attempt on request while the internet is still unreachable', async () => {
    const { store, services } = await startRadioStore({ transmitVia: 'both' })
    services.network.setValue(false)
    const id = await sendText(store)
    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS)
    expect(selectCanRetry(store.getState(), getMessages(store)[0])).toBe(true)

    store.dispatch(retryMessage(id))
    await jest.advanceTimersByTimeAsync(1000)

    expect(getStatuses(store)).toEqual(['sent'])
    expect(getRfPayloads(services)).toHaveLength(5)
  })

  it('sends by RF on request a message that was queued while the TNC was disconnected', async () => {
    const { store, services } = await startRadioStore({ transmitVia: 'both' })
    services.network.setValue(false)
    services.tnc.dropLink()
    const id = await sendText(store)
    await jest.advanceTimersByTimeAsync(5000)

    store.dispatch(retryMessage(id))
    await jest.advanceTimersByTimeAsync(1000)

    expect(getRfPayloads(services)).toEqual([':Q2DEF    :hello{1'])
  })

  it.each([
    ['numbered', 'hi{1', '1'],
    ['unnumbered', 'hi', null]
  ])('drops the internet copy of a %s RF message that is read hours later', async (_description, body, msgNo) => {
    const { store, services } = await startRadioStore({ transmitVia: 'both' })
    const receivedAt = Date.now() + 1000
    services.tnc.receiveLine(`Q2DEF>APRS::Q1ABC-7  :${body}`)
    jest.setSystemTime(Date.now() + 6 * HOUR_MS)

    addInboxMessage(services, { msgNo, receivedAt })
    await jest.advanceTimersByTimeAsync(1000)

    expect(getTexts(store)).toEqual(['hi'])
    expect(getInternetPayloads(services)).toEqual([])
  })

  it('does not restore a deleted RF message from its internet copy', async () => {
    const app = await startRadioStore()
    const receivedAt = Date.now() + 1000
    app.services.tnc.receiveLine('Q2DEF>APRS::Q1ABC-7  :hi{1')
    app.store.dispatch(deleteMessage(getMessages(app.store)[0].id))
    await jest.advanceTimersByTimeAsync(3000)
    jest.setSystemTime(Date.now() + 6 * HOUR_MS)
    const { store, services } = await restartApp(app)

    addInboxMessage(services, { receivedAt })

    expect(getTexts(store)).toEqual([])
  })
})

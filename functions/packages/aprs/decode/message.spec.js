import { parsePacket } from './packet.js'

const parseMessage = payload => parsePacket(`Q2DEF>APRS:${payload}`).message

describe('message', () => {
  it('has an addressee, text and a number', () => {
    expect(parseMessage(':Q1ABC-7  :Grüße: 73{9')).toEqual({
      addressee: 'Q1ABC-7',
      addresseeId: 'Q1ABC-7',
      text: 'Grüße: 73',
      msgNo: '9',
      ackNo: null,
      rejNo: null,
      replyAckNo: null,
      ackId: '9',
      isBulletin: false
    })
  })

  it.each(['Menu', 'acknowledged', 'set {a, b}', 'x{123456'])('keeps %j as unnumbered text', text => {
    expect(parseMessage(`:Q1ABC-7  :${text}`)).toMatchObject({ text, msgNo: null, ackId: null, ackNo: null })
  })

  it('accepts text over 67 characters', () => {
    expect(parseMessage(`:Q1ABC-7  :${'x'.repeat(200)}{1`).text).toHaveLength(200)
  })

  it('normalizes addresseeId', () => {
    expect(parseMessage(':q1abc-0  :hi{3').addresseeId).toBe('Q1ABC')
  })

  it.each([
    ['AB}07', '07'],
    ['AB}', null]
  ])('splits the reply-ack identifier %s', (ackId, replyAckNo) => {
    expect(parseMessage(`:Q1ABC-7  :on my way{${ackId}`)).toMatchObject({
      text: 'on my way',
      msgNo: 'AB',
      replyAckNo,
      ackId
    })
  })

  it.each(['ack18', 'ack18 \r', 'ack18}', 'ack18}07'])('reads %j as an ack', body => {
    expect(parseMessage(`:Q1ABC-7  :${body}`)).toMatchObject({ ackNo: '18', rejNo: null, text: null, ackId: null })
  })

  it('reads a rejection', () => {
    expect(parseMessage(':Q1ABC-7  :rej18')).toMatchObject({ ackNo: null, rejNo: '18' })
  })

  it('reads numbered text that starts like a rejection as text', () => {
    expect(parseMessage(':Q1ABC-7  :rejoice{4')).toMatchObject({ text: 'rejoice', rejNo: null })
  })

  it.each(['BLN1     ', 'NWS-WARN '])('requests no ack for the bulletin %s', addressee => {
    expect(parseMessage(`:${addressee}:storm{A1`)).toMatchObject({ isBulletin: true, ackId: null })
  })

  it.each([':Q1ABC:hi', ':         :hi'])('is absent in %j', payload => {
    expect(parseMessage(payload)).toBeNull()
  })
})

import { parsePacket } from '@widepath/aprs'

import { buildInboxWrites } from './documentWrites.js'

function buildDocuments(line) {
  const writes = buildInboxWrites({ packet: parsePacket(line), receivedAt: 0, sequenceNumber: 0 })
  return writes.map(({ path, fields }) => ({ collectionName: path.split('/')[0], ...fields }))
}

describe('buildInboxWrites', () => {
  it('stores a message for 30 days', () => {
    expect(buildDocuments('Q2DEF>APRS::Q1ABC-7  :hello{9')).toMatchObject([
      {
        collectionName: 'messages',
        sender: 'Q2DEF',
        addressee: 'Q1ABC-7',
        addresseeCallsign: 'Q1ABC',
        text: 'hello',
        msgNo: '9',
        ackId: '9',
        expiresAt: new Date('1970-01-31')
      }
    ])
  })

  it.each([
    ['ack18', false],
    ['rej18', true]
  ])('stores %s for one day, and not as a message', (text, isRejection) => {
    expect(buildDocuments(`Q2DEF>APRS::Q1ABC-7  :${text}`)).toMatchObject([
      { collectionName: 'acks', sender: 'Q2DEF', msgNo: '18', isRejection, expiresAt: new Date('1970-01-02') }
    ])
  })

  it('stores a reply-ack as a message and an ack', () => {
    expect(buildDocuments('Q2DEF>APRS::Q1ABC-7  :on my way{AB}07')).toMatchObject([
      { collectionName: 'messages', text: 'on my way', msgNo: 'AB', ackId: 'AB}07' },
      { collectionName: 'acks', msgNo: '07', isRejection: false }
    ])
  })

  it('normalizes the sender and the addressee', () => {
    expect(buildDocuments('Q2DEF-0>APRS::q1abc-0  :hi')).toMatchObject([{ sender: 'Q2DEF', addressee: 'Q1ABC' }])
  })

  it('attributes a third-party message to its inner source', () => {
    const documents = buildDocuments('Q3GW-10>APRS:}WXBOT>APRS,TCPIP,Q3GW-10*::Q1ABC-7  :Dry{K7')

    expect(documents).toMatchObject([{ sender: 'WXBOT', text: 'Dry' }])
  })

  it.each([':BLN1     :Net tonight', ':Q1ABC    :PARM.Battery', '>On air'])('stores nothing for %s', payload => {
    expect(buildDocuments(`Q2DEF>APRS:${payload}`)).toEqual([])
  })
})

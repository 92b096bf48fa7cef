import { admitPacket } from './admitPacket.js'

it('names the gateway of a packet from another station', () => {
  expect(admitPacket('Q1ABC>APRS,WIDE1-1:>hello', 'Q3GW-10')).toBe('Q1ABC>APRS,WIDE1-1,qAR,Q3GW-10:>hello')
})

it.each([
  'N0CALL-7>APRS,TCPIP*:>hello',
  'Q1ABC>APRS,NOGATE:>hello',
  'Q1ABC>APRS,WIDE1-1,RFONLY:>hello',
  'Q1ABC>APRS,TCPXX*:>hello',
  'Q1ABC>APRS:}Q2DEF>APRS,TCPIP,Q1ABC*:>hello',
  'not a packet'
])('drops %s', line => {
  expect(admitPacket(line, 'Q1ABC')).toBeNull()
})

it('admits a line of 512 bytes with its q-construct and line ending', () => {
  expect(admitPacket('Q1ABC>APRS:>'.padEnd(501, 'x'), 'Q1ABC')).toHaveLength(510)
})

it('drops a line of 513 bytes with its q-construct and line ending', () => {
  expect(admitPacket('Q1ABC>APRS:>ü'.padEnd(501, 'x'), 'Q1ABC')).toBeNull()
})

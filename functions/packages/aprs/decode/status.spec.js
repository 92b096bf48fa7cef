import { parsePacket } from './packet.js'

describe('status report', () => {
  it.each([
    ['>On the summit', 'On the summit'],
    ['>081200zOn the summit ', 'On the summit'],
    ['>', null]
  ])('reads the text of %j', (payload, statusText) => {
    expect(parsePacket(`Q1ABC>APRS:${payload}`)).toMatchObject({ type: 'status', statusText })
  })
})

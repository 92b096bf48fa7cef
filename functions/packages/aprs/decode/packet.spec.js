import { parsePacket } from './packet.js'

describe('parsePacket', () => {
  it('returns type other with null fields for an unknown payload', () => {
    expect(parsePacket('Q1ABC>APRS:<IGATE')).toEqual({
      raw: 'Q1ABC>APRS:<IGATE',
      type: 'other',
      sourceCallsign: 'Q1ABC',
      senderId: 'Q1ABC',
      stationId: 'Q1ABC',
      destination: 'APRS',
      path: [],
      payload: '<IGATE',
      comment: null,
      statusText: null,
      position: null,
      weather: null,
      telemetry: null,
      telemetryDefinition: null,
      message: null,
      object: null,
      thirdPartyGateway: null,
      isArchivable: true
    })
  })

  it('normalizes senderId', () => {
    expect(parsePacket('q1abc-0>APRS:>hi').senderId).toBe('Q1ABC')
  })

  it.each(['!4830.00N/01115.00E-home !x!', '>!x! away'])('marks %s as not archivable', payload => {
    expect(parsePacket(`Q1ABC>APRS:${payload}`).isArchivable).toBe(false)
  })

  it('ignores a no-archive marker formed by base-91 digits', () => {
    expect(parsePacket('Q1ABC>APRS:!4830.00N/01115.00E-|!x!y|').isArchivable).toBe(true)
  })
})

describe('third-party packet', () => {
  it('attributes the payload to the inner source', () => {
    const line = 'Q3GW-10>APRS,WIDE1-1:}WXBOT>APRS,TCPIP,Q3GW-10*::Q1ABC-7  :Dry, high 18{K7'

    expect(parsePacket(line)).toMatchObject({
      sourceCallsign: 'Q3GW-10',
      thirdPartyGateway: 'Q3GW-10',
      senderId: 'WXBOT',
      stationId: 'WXBOT',
      path: ['TCPIP', 'Q3GW-10*'],
      message: { text: 'Dry, high 18', ackId: 'K7' }
    })
  })

  it('reads a Mic-E latitude from the inner destination', () => {
    expect(parsePacket("Q3GW>APRS:}Q1ABC>TXSP00,TCPIP,Q3GW*:`'+Nl Z>/").position.lat).toBe(48.5)
  })

  it('is type other when the inner header is invalid', () => {
    expect(parsePacket('Q3GW>APRS:}no header')).toMatchObject({ type: 'other', stationId: 'Q3GW' })
  })

  it('unwraps 20,000 nested headers without a stack overflow', () => {
    expect(parsePacket(`${'Q3GW>APRS:}'.repeat(20_000)}Q1ABC>APRS:>hi`).stationId).toBe('Q1ABC')
  })
})

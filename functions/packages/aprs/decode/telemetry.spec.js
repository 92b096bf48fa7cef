import { parsePacket } from './packet.js'

const parseTelemetry = payload => parsePacket(`Q1ABC>APRS:${payload}`).telemetry

describe('telemetry frame', () => {
  it('has a sequence number, five analog values and eight bits', () => {
    expect(parseTelemetry('T#005,199,000,-1.5,073,12000,01100001 comment')).toEqual({
      seq: 5,
      analog: [199, 0, -1.5, 73, 12_000],
      digital: [false, true, true, false, false, false, false, true]
    })
  })

  it('reads omitted channels as null', () => {
    expect(parseTelemetry('T#5,1,,3')).toEqual({ seq: 5, analog: [1, null, 3, null, null], digital: null })
  })

  it('has no sequence number in the MIC form', () => {
    expect(parseTelemetry('T#MIC1,2,3,4,5')).toMatchObject({ seq: null, analog: [1, 2, 3, 4, 5] })
  })

  it.each(['T#005,none', 'T#005,1e999', 'Test beacon'])('is absent in %j', payload => {
    expect(parseTelemetry(payload)).toBeNull()
  })
})

describe('comment telemetry', () => {
  it('has base-91 values', () => {
    expect(parseTelemetry('!4830.00N/01115.00E-|!&"!|')).toEqual({
      seq: 5,
      analog: [91, null, null, null, null],
      digital: null
    })
  })

  it('has the first digital channel in the least significant bit', () => {
    const { digital } = parseTelemetry('!4830.00N/01115.00E-|!&!!!!!!!!!!!$|')

    expect(digital).toEqual([true, true, false, false, false, false, false, false])
  })
})

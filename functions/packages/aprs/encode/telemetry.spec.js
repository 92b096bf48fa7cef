import { encodeTelemetry, encodeTelemetryDefinition } from './telemetry.js'

describe('encodeTelemetry', () => {
  it('writes fixed-width values', () => {
    expect(encodeTelemetry({ seq: 5, analog: [199, 0, 1.6, 73, 255], digital: [false, true] })).toBe(
      'T#005,199,000,002,073,255,01000000'
    )
  })

  it('wraps the sequence number at 1000', () => {
    expect(encodeTelemetry({ seq: 1005, analog: [0, 0, 0, 0, 0] })).toMatch(/^T#005,/)
  })

  it.each([{ analog: [1, 2] }, { analog: [1, 2, 3, 4, NaN] }])('rejects %p', ({ analog }) => {
    expect(() => encodeTelemetry({ seq: 5, analog })).toThrow(RangeError)
  })
})

describe('encodeTelemetryDefinition', () => {
  it.each([
    [{ labels: ['Battery', 'Load'] }, 'PARM.Battery,Load'],
    [{ units: ['V', 'A'] }, 'UNIT.V,A'],
    [{ coefficients: [[0, 0.075, -2]] }, 'EQNS.0,0.075,-2'],
    [{ bitSense: [true], projectName: 'Balloon' }, 'BITS.10000000,Balloon']
  ])('writes %j', (definition, expected) => {
    expect(encodeTelemetryDefinition({ stationId: 'Q1ABC-11', ...definition })).toBe(`:Q1ABC-11 :${expected}`)
  })

  it('rejects a comma in a label', () => {
    expect(() => encodeTelemetryDefinition({ stationId: 'Q1ABC', labels: ['a,b'] })).toThrow(RangeError)
  })
})

import { parsePacket } from './packet.js'

const parseDefinition = body => parsePacket(`Q1ABC>APRS::Q1ABC-11 :${body}`).telemetryDefinition

describe('telemetry definition', () => {
  it('is not a message', () => {
    expect(parsePacket('Q1ABC>APRS::Q1ABC-11 :PARM.Battery')).toMatchObject({ type: 'telemetry', message: null })
  })

  it('labels the channels of its addressee', () => {
    expect(parseDefinition('PARM.Battery,, Load')).toEqual({ stationId: 'Q1ABC-11', labels: ['Battery', '', 'Load'] })
  })

  it('excludes a message number from the units', () => {
    expect(parseDefinition('UNIT.V,°C{12').units).toEqual(['V', '°C'])
  })

  it('completes omitted coefficients with the identity', () => {
    expect(parseDefinition('EQNS.0,.075,-2,1').coefficients).toEqual([
      [0, 0.075, -2],
      [1, 1, 0],
      [0, 1, 0],
      [0, 1, 0],
      [0, 1, 0]
    ])
  })

  it('has the bit sense and the project name', () => {
    expect(parseDefinition('BITS.10000001,Balloon, flight 2')).toEqual({
      stationId: 'Q1ABC-11',
      bitSense: [true, false, false, false, false, false, false, true],
      projectName: 'Balloon, flight 2'
    })
  })
})

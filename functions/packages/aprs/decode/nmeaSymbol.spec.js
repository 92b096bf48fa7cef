import { getNmeaSymbol } from './nmeaSymbol.js'

describe('getNmeaSymbol', () => {
  it.each([
    ['GPSMV', '/', '>'],
    ['SPCLK', '/', 'k'],
    ['GPSNV', '\\', '>'],
    ['GPSNV3', '3', '>'],
    ['GPSC30', '/', '>'],
    ['GPSE30', '\\', '>']
  ])('reads destination %s as %s%s', (destination, symbolTable, symbolCode) => {
    expect(getNmeaSymbol({ destination, senderId: 'Q1ABC-11' })).toEqual({ symbolTable, symbolCode })
  })

  it.each(['APRS', 'GPSC99', 'GPSZZ'])('uses the SSID for destination %s', destination => {
    expect(getNmeaSymbol({ destination, senderId: 'Q1ABC-11' })).toEqual({ symbolTable: '/', symbolCode: 'O' })
  })

  it.each(['Q1ABC', 'Q1ABC-GW', 'Q1ABC-99'])('is a dot for %s', senderId => {
    expect(getNmeaSymbol({ destination: 'APRS', senderId })).toEqual({ symbolTable: '/', symbolCode: '/' })
  })
})

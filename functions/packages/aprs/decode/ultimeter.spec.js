import { parsePacket } from './packet.js'

const parseWords = (prefix, words) => parsePacket(`Q2DEF>APRS:${prefix}${words.replaceAll(' ', '')}`)

describe('Ultimeter report', () => {
  it('is read in packet mode', () => {
    expect(parseWords('$ULTW', '00C8 0055 01F4 0000 2788 0000 0000 0001 01C2 0007 02D0 0000 0064').weather).toEqual({
      windDirDeg: 120,
      windSpeedKmh: 10,
      gustKmh: 20,
      tempC: 10,
      pressureHpa: 1012,
      humidityPct: 45,
      rainMm1h: null,
      rainMm24h: null
    })
  })

  it('is read in data logging mode', () => {
    expect(parseWords('!!', '0064 0055 01F4 0000 2788 02BC 01C2 ---- 0007 02D0').weather).toMatchObject({
      windSpeedKmh: 10,
      gustKmh: null,
      tempC: 10,
      humidityPct: 45
    })
  })

  it('has signed temperatures', () => {
    expect(parseWords('!!', '0000 0000 FFD8 0000 ----').weather.tempC).toBe(-20)
  })

  it('is type other when every sensor is absent', () => {
    expect(parseWords('!!', '---- ---- ---- ---- ----').type).toBe('other')
  })
})

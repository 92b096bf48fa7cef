import { parsePacket } from './packet.js'

const RMC_SENTENCE = '$GPRMC,120000,A,4830.000,N,01115.000,W,10.0,90.4,080127,,'
const parseSentence = sentence => parsePacket(`Q1ABC>GPS:${sentence}`)

describe('NMEA position', () => {
  it('has motion in an RMC sentence', () => {
    expect(parseSentence(RMC_SENTENCE).position).toMatchObject({
      lat: 48.5,
      lon: -11.25,
      speedKmh: 18.52,
      courseDeg: 90
    })
  })

  it('has an altitude in a GGA sentence', () => {
    const { position } = parseSentence('$GNGGA,120000,4830.000,S,01115.000,E,1,08,0.9,545.4,M,46.9,M,,')

    expect(position).toMatchObject({ lat: -48.5, lon: 11.25, altitudeM: 545.4, speedKmh: null })
  })

  it('has only coordinates in a GLL sentence', () => {
    expect(parseSentence('$GPGLL,4830.00,N,01115.00,E').position).toMatchObject({
      lat: 48.5,
      lon: 11.25,
      altitudeM: null
    })
  })

  it('has a comment after a correct checksum', () => {
    expect(parseSentence(`${RMC_SENTENCE}*07/mobile`).comment).toBe('mobile')
  })

  it('is not moved by a DAO', () => {
    expect(parseSentence(`${RMC_SENTENCE}*07!W99!`).position.lat).toBe(48.5)
  })

  it.each([
    ['a wrong checksum', `${RMC_SENTENCE}*00`],
    ['a void RMC fix', '$GPRMC,120000,V,4830.000,N,01115.000,W,,,080127,,'],
    ['GGA fix quality 0', '$GPGGA,120000,4830.000,N,01115.000,E,0,00,,,M,,M,,'],
    ['empty fields', '$GPGGA,,,,,,,,,,,,,,']
  ])('is type other with %s', (_description, sentence) => {
    expect(parseSentence(sentence).type).toBe('other')
  })
})

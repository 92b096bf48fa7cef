import { parsePacket } from './packet.js'

const parseMicE = (destination, payload) => parsePacket(`Q1ABC>${destination}:\`${payload}`)
const parseText = text => parseMicE('TXSP00', `'+\x1cl \x1c>/${text}`)

describe('Mic-E position', () => {
  it('takes the latitude from the destination and the longitude from the payload', () => {
    expect(parseText('').position).toMatchObject({ lat: 48.5, lon: 11.25, symbolTable: '/', symbolCode: '>' })
  })

  it('applies the south, longitude offset and west flags', () => {
    expect(parseMicE('4830PP', "'+\x1cl \x1c>/").position).toMatchObject({ lat: -48.5, lon: -111.25 })
  })

  it.each([
    ['{^', 5.1],
    ['q+', 105.25]
  ])('reads the wrapped longitude %s as %d', (field, expected) => {
    expect(parseMicE('TXSPP0', `${field}\x1cl \x1c>/`).position.lon).toBe(expected)
  })

  it('applies the ambiguity of the destination to both axes', () => {
    expect(parseMicE('TXZZLL', "'+\x1cl \x1c>/").position).toMatchObject({
      lat: 48.5,
      lon: 11.5,
      ambiguityDigitCount: 4
    })
  })

  it.each(['n"O', '\x1e\x1eO'])('reads 20 knots and 251° from %j', field => {
    expect(parseMicE('TXSP00', `'+\x1c${field}>/`).position).toMatchObject({ speedKmh: 37.04, courseDeg: 251 })
  })

  it('reads course 0 as unknown', () => {
    expect(parseText('').position.courseDeg).toBeNull()
  })

  it.each([
    ['"4T}', 61],
    [']"4T}=', 61],
    ['hiking"4T}', 61],
    ["'!!}", 39_686],
    ['client {v32}', null]
  ])('reads the altitude of %j as %p', (text, expected) => {
    expect(parseText(text).position.altitudeM).toBe(expected)
  })

  it.each(['hello', '>hello^', ']"4T}hello=', '`hello_%', '`hello_ ', '`hello(8', '\'hello|!"!#|!wAB!|3'])(
    'has a clean comment in %j',
    text => {
      expect(parseText(text).comment).toBe('hello')
    }
  )

  it.each([
    ['APRS', "'+\x1cl \x1c>/"],
    ['TXSP00', "'+l >/"]
  ])('is type other with destination %s and payload %j', (destination, payload) => {
    expect(parseMicE(destination, payload).type).toBe('other')
  })
})

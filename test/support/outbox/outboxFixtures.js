export const MESSAGE_CONTENT = { addressee: 'Q2DEF', text: 'hello', msgNo: '1' }

export const ACK_CONTENT = { addressee: 'Q2DEF', ackId: '9' }

export const BEACON_CONTENT = {
  lat: 48.5,
  lon: 11.25,
  symbolTable: '/',
  symbolCode: '>',
  speedKmh: 80,
  courseDeg: 90,
  altitudeM: null,
  comment: '',
  ambiguityDigitCount: 0
}

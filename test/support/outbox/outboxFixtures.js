export const CONTENT_BY_KIND = {
  message: { addressee: 'Q2DEF', text: 'hello', msgNo: '1' },
  ack: { addressee: 'Q2DEF', ackId: '9' },
  beacon: {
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
}

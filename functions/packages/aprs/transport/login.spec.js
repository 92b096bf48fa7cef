import { encodeLogin, parseLoginResponse } from './login.js'

describe('encodeLogin', () => {
  it('writes the passcode and the software version', () => {
    expect(encodeLogin({ stationId: 'Q1IAB-7', passcode: 10642 })).toBe('user Q1IAB-7 pass 10642 vers Widepath 1.0')
  })

  it('writes a receive-only login with a filter', () => {
    expect(encodeLogin({ stationId: 'Q1IAB', filter: 'r/48/11/50 t/m' })).toBe(
      'user Q1IAB pass -1 vers Widepath 1.0 filter r/48/11/50 t/m'
    )
  })

  it.each([{ stationId: 'Q1IAB pass' }, { passcode: '1\n' }, { filter: 't/m\r\n' }])('rejects %j', fields => {
    expect(() => encodeLogin({ stationId: 'Q1IAB', ...fields })).toThrow(RangeError)
  })
})

describe('parseLoginResponse', () => {
  it.each([
    ['verified', true],
    ['unverified', false]
  ])('reads the status %s', (status, isVerified) => {
    expect(parseLoginResponse(`# logresp Q1IAB-7 ${status}, server T2TEST`)).toEqual({
      stationId: 'Q1IAB-7',
      isVerified,
      serverName: 'T2TEST'
    })
  })

  it.each(['# keepalive', 'Q2DEF>APRS:># logresp Q1IAB verified'])('returns null for %j', line => {
    expect(parseLoginResponse(line)).toBeNull()
  })
})

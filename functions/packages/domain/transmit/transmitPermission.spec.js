import { getTransmitPermission } from './transmitPermission.js'

function getPermission({ isTncConnected = true, ...changes }) {
  const profile = { callsign: 'Q1IAB', passcode: 10642, licenseConfirmed: true, transmitVia: 'both', ...changes }
  return getTransmitPermission({ profile, isTncConnected })
}

describe('getTransmitPermission', () => {
  it.each([
    [{}, { internet: null, rf: null }],
    [{ callsign: null }, { internet: 'noCallsign', rf: 'noCallsign' }],
    [{ licenseConfirmed: false }, { internet: 'licenseUnconfirmed', rf: 'licenseUnconfirmed' }],
    [{ passcode: null }, { internet: 'noPasscode', rf: null }],
    [{ passcode: 10643 }, { internet: 'invalidPasscode', rf: null }],
    [{ isTncConnected: false }, { internet: null, rf: 'tncDisconnected' }]
  ])('gives %j the block reasons %j', (changes, expected) => {
    expect(getPermission(changes).blockReasons).toEqual(expected)
  })

  it('never uses a path that is not selected', () => {
    expect(getPermission({ transmitVia: 'internet', passcode: 1 })).toMatchObject({
      allowedPaths: [],
      canTransmit: false,
      blockReason: 'invalidPasscode'
    })
  })

  it('uses the other path when one of both is blocked', () => {
    expect(getPermission({ passcode: 1 })).toMatchObject({ allowedPaths: ['rf'], canTransmit: true, blockReason: null })
  })
})

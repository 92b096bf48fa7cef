import { getPathHops } from './packetPath'

const describeHops = path => getPathHops(path.split(',')).map(({ role, stationId }) => `${role} ${stationId}`)

describe('getPathHops', () => {
  it.each([
    ['every digipeater up to the marked one', 'Q3DIG,Q4DIG-3*,Q5DIG', ['digipeater Q3DIG', 'digipeater Q4DIG-3']],
    ['a digipeater before its exhausted alias', 'Q3DIG,WIDE1*,WIDE2-1', ['digipeater Q3DIG']],
    ['the gateway after the digipeaters', 'Q3DIG*,qAR,Q3GW-10', ['digipeater Q3DIG', 'gateway Q3GW-10']],
    ['a receive-only gateway', 'WIDE2-1,qAO,Q3GW', ['gateway Q3GW']],
    ['no hop for an APRS-IS server', 'TCPIP*,qAC,QSERVER', []],
    ['no hop for an empty path', '', []],
    ['no hop for a q construct without a gateway', 'qAR', []]
  ])('returns %s', (_title, path, expectedHops) => {
    expect(describeHops(path)).toEqual(expectedHops)
  })
})

import { formatLocator } from './maidenhead'

describe('formatLocator', () => {
  it.each([
    [48.14666, 11.60833, 'JN58td'],
    [-34.91, -56.21166, 'GF15vc'],
    [38.92, -77.065, 'FM18lw'],
    [-41.28333, 174.745, 'RE78ir']
  ])('formats %d, %d as %s', (lat, lon, expectedLocator) => {
    expect(formatLocator({ lat, lon })).toBe(expectedLocator)
  })

  it('assigns a position on a grid line to the subsquare that starts there', () => {
    expect(formatLocator({ lat: 48 + 5 / 60, lon: 11 + 20 / 60 })).toBe('JN58qc')
  })

  it.each([
    [-90, -180, 'AA00aa'],
    [90, 180, 'RR99xx']
  ])('keeps the corner %d, %d inside the grid', (lat, lon, expectedLocator) => {
    expect(formatLocator({ lat, lon })).toBe(expectedLocator)
  })
})

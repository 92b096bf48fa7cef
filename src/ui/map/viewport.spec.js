import { buildViewport, updateDrawArea } from './viewport'

const buildEquatorViewport = ({ west, lon, east, zoom = 8 }) =>
  buildViewport({ center: [lon, 0], zoom, bounds: { ne: [east, 1], sw: [west, -1] } })

describe('buildViewport', () => {
  it.each([
    ['beyond 180°', { west: 179, lon: 180, east: 181 }],
    ['wrapped', { west: 179, lon: 180, east: -179 }],
    ['wrapped and then ordered', { west: -179, lon: 180, east: 179 }]
  ])('accepts corners across the antimeridian that are %s', (_description, longitudes) => {
    expect(buildEquatorViewport(longitudes).bounds).toMatchObject({ west: 179, east: -179 })
  })

  it('limits a view wider than the world to one world', () => {
    expect(buildEquatorViewport({ west: -250, lon: 0, east: 250 }).bounds).toMatchObject({ west: -180, east: 180 })
  })
})

describe('updateDrawArea', () => {
  const drawArea = updateDrawArea(null, buildEquatorViewport({ west: 10, lon: 10.5, east: 11 }))

  it('keeps the area during a short pan', () => {
    expect(updateDrawArea(drawArea, buildEquatorViewport({ west: 10.3, lon: 10.8, east: 11.3 }))).toBe(drawArea)
  })

  it('moves the area when the viewport leaves it', () => {
    const { bounds } = updateDrawArea(drawArea, buildEquatorViewport({ west: 11, lon: 11.5, east: 12 }))

    expect(bounds).toEqual({ west: 10.5, south: -2, east: 12.5, north: 2 })
  })

  it('rounds the zoom down, so that 7.9 is clustered', () => {
    expect(updateDrawArea(drawArea, buildEquatorViewport({ west: 10, lon: 10.5, east: 11, zoom: 7.9 })).zoom).toBe(7.5)
  })
})

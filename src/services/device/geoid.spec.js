import { getGeoidHeightM } from './geoid'

// The expected heights come from the full 15-minute EGM96 grid.
it.each([
  ['Bavaria', 48.5, 11.25, 46.3],
  ['San Francisco', 37.77, -122.42, -32.2],
  ['Mount Fuji', 35.36, 138.73, 41.2],
  ['the antimeridian from the west', -17, 180, 51.4],
  ['the antimeridian from the east', -17, -180, 51.4],
  ['the North Pole', 90, 0, 13.6],
  ['the South Pole', -90, 0, -29.5]
])('is within 2 m of EGM96 at %s', (_name, lat, lon, expectedHeightM) => {
  expect(Math.abs(getGeoidHeightM({ lat, lon }) - expectedHeightM)).toBeLessThan(2)
})

import { buildReturnRoute, getRoutePosition } from './routes.js'

// 111.195 km north along the prime meridian, and back.
const ROUTE = buildReturnRoute([
  [0, 0],
  [1, 0]
])

it.each([
  ['outbound', 27.8, 0.25, 0],
  ['returning', 139, 0.75, 180],
  ['in the second lap', 250.2, 0.25, 0],
  ['before the start', -27.8, 0.25, 180]
])('gives the position and course %s', (_description, distanceKm, expectedLat, expectedCourseDeg) => {
  expect(getRoutePosition(ROUTE, distanceKm)).toEqual({
    lat: expect.closeTo(expectedLat),
    lon: 0,
    courseDeg: expectedCourseDeg
  })
})

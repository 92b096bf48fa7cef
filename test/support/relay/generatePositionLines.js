import { encodePosition } from '@widepath/aprs'
import fc from 'fast-check'

const WORLD_BOUNDS = { west: -180, south: -80, east: 180, north: 80 }
const STEPS_PER_DEGREE = 1000

function createCoordinates(minDeg, maxDeg) {
  const steps = fc.integer({ min: Math.ceil(minDeg * STEPS_PER_DEGREE), max: Math.floor(maxDeg * STEPS_PER_DEGREE) })
  return steps.map(stepCount => stepCount / STEPS_PER_DEGREE)
}

/** Returns `lineCount` distinct reports from `stationCount` stations, at seeded random positions within `bounds`. */
export function generatePositionLines({ stationCount, lineCount = stationCount, bounds = WORLD_BOUNDS }) {
  const positions = fc.record({
    lat: createCoordinates(bounds.south, bounds.north),
    lon: createCoordinates(bounds.west, bounds.east)
  })
  return fc.sample(positions, { seed: 1, numRuns: lineCount, unbiased: true }).map((position, index) => {
    const payload = encodePosition({ ...position, symbolTable: '/', symbolCode: '>', comment: `Report ${index}` })
    return `Q${index % stationCount}A>APRS,TCPIP*:${payload}`
  })
}

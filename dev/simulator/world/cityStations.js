import { MINUTE_MS } from '@widepath/domain'

import { buildFixedBeacon, buildMobileBeacon, buildWeatherBeacon } from './beacons.js'
import { CITIES } from './cities.js'
import { createRandom } from './random.js'
import { buildReturnRoute, offsetCoordinates } from './routes.js'

const MIN_DISTANCE_KM = 4
const MAX_DISTANCE_KM = 40
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'
// The Bay Area stations have the digit 6.
const DIGITS = '012345789'

const MOBILE_KIND = { buildBeacon: buildMobileBeacon, schedule: { intervalMs: MINUTE_MS } }

const STATION_KINDS = [
  { weight: 14, buildBeacon: buildFixedBeacon, suffix: '', symbol: '/-', description: 'home station' },
  { weight: 8, buildBeacon: buildWeatherBeacon, suffix: '-13', description: 'weather' },
  { weight: 5, buildBeacon: buildFixedBeacon, suffix: '-3', symbol: '/#', description: 'digipeater' },
  { weight: 3, buildBeacon: buildFixedBeacon, suffix: '-10', symbol: 'I&', description: 'gateway' },
  { weight: 2, buildBeacon: buildFixedBeacon, suffix: '-10', symbol: 'L&', description: 'LoRa gateway' },
  { weight: 2, buildBeacon: buildFixedBeacon, suffix: '-1', symbol: '/r', description: 'repeater' },
  { weight: 4, ...MOBILE_KIND, suffix: '-9', symbol: '/>', description: 'mobile', speedKmh: 65 },
  { weight: 1, ...MOBILE_KIND, suffix: '-4', symbol: '/b', description: 'by bike', speedKmh: 20 },
  { weight: 1, ...MOBILE_KIND, suffix: '-7', symbol: '/[', description: 'on foot', speedKmh: 5 }
]
const WEIGHTED_KINDS = STATION_KINDS.flatMap(kind => Array(kind.weight).fill(kind))

function generateCallsign(random) {
  return ['Q', LETTERS, DIGITS, LETTERS, LETTERS, LETTERS].map(random.pickItem).join('')
}

function generateBeacon({ name, center, landSectorDeg = [0, 360] }, random) {
  const { buildBeacon, suffix, symbol, description, speedKmh, schedule } = random.pickItem(WEIGHTED_KINDS)
  const bearingDeg = random.getNumber(...landSectorDeg)
  const distancesKm = [MIN_DISTANCE_KM, random.getNumber(MIN_DISTANCE_KM, MAX_DISTANCE_KM), MAX_DISTANCE_KM]
  const waypoints = distancesKm.map(distanceKm => offsetCoordinates(center, bearingDeg, distanceKm))
  return buildBeacon({
    stationId: generateCallsign(random) + suffix,
    symbol,
    comment: `${name} ${description}`,
    coordinates: waypoints[1],
    // A radial route stays within the sector.
    route: buildReturnRoute(waypoints, 1),
    speedKmh,
    schedule: { ...schedule, historyDurationMs: 0 }
  })
}

export function generateCityBeacons() {
  return CITIES.flatMap(city => {
    const random = createRandom(city.name)
    return Array.from({ length: city.stationCount }, () => generateBeacon(city, random))
  })
}

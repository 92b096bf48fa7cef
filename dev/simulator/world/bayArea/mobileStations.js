import { FLIGHT_WAYPOINTS, ROAD_WAYPOINTS, TRAIL_WAYPOINTS, WATER_WAYPOINTS } from './waypoints.js'
import { buildMobileBeacon } from '../beacons.js'
import {
  DIRECT_PATHS,
  EAST_BAY_PATHS,
  NORTH_BAY_PATHS,
  PENINSULA_PATHS,
  SOUTH_BAY_PATHS,
  TWO_HOP_PATHS
} from '../paths.js'
import { buildLoopRoute, buildReturnRoute } from '../routes.js'

function getCommuterComment({ courseDeg }) {
  const direction = courseDeg > 45 && courseDeg < 225 ? 'Southbound' : 'Northbound'
  return { comment: `${direction}, listening on 146.520` }
}

const ROAD_VEHICLES = [
  {
    stationId: 'QK6TRV-9',
    symbol: '/>',
    route: buildReturnRoute(ROAD_WAYPOINTS.missionBoulevardAndInterstate580, 9),
    speedKmh: 86,
    altitudeM: 64,
    getVariableFields: getCommuterComment,
    paths: EAST_BAY_PATHS,
    schedule: { ageMs: 0 }
  },
  {
    stationId: 'QF6RIG-14',
    symbol: '/u',
    route: buildReturnRoute(ROAD_WAYPOINTS.lakevilleHighway, 1),
    speedKmh: 68,
    comment: 'Hay for Petaluma',
    paths: NORTH_BAY_PATHS
  },
  {
    stationId: 'QI6VLO-4',
    symbol: '/b',
    route: buildReturnRoute(ROAD_WAYPOINTS.highway92, 2),
    speedKmh: 14,
    comment: 'Hill repeats on 92',
    paths: PENINSULA_PATHS
  },
  {
    stationId: 'QT6VAN-9',
    symbol: '/v',
    route: buildReturnRoute(ROAD_WAYPOINTS.interstate80, 4),
    speedKmh: 74,
    comment: 'Club van',
    paths: DIRECT_PATHS
  },
  {
    stationId: 'QR6RVR-9',
    symbol: '/R',
    route: buildReturnRoute(ROAD_WAYPOINTS.interstate80Solano, 4),
    speedKmh: 88,
    comment: 'Road trip',
    paths: TWO_HOP_PATHS
  },
  {
    stationId: 'QA6JLS-9',
    symbol: '/>',
    route: buildReturnRoute(ROAD_WAYPOINTS.interstate280, 2),
    speedKmh: 98,
    comment: 'On 280'
  },
  {
    stationId: 'QX6MOT-9',
    symbol: '/<',
    route: buildReturnRoute(ROAD_WAYPOINTS.interstate680, 5),
    speedKmh: 96,
    comment: 'Two wheels, five watts',
    paths: EAST_BAY_PATHS
  },
  {
    stationId: 'QY6BUS-9',
    symbol: '/U',
    route: buildReturnRoute(ROAD_WAYPOINTS.highway101Marin, 6),
    speedKmh: 80,
    comment: 'Field Day shuttle',
    paths: NORTH_BAY_PATHS
  },
  {
    stationId: 'QZ6JEP-9',
    symbol: '/j',
    route: buildReturnRoute(ROAD_WAYPOINTS.highway101South, 1),
    speedKmh: 92,
    comment: '146.520MHz',
    paths: SOUTH_BAY_PATHS
  },
  {
    stationId: 'QO6PUP-9',
    symbol: '/k',
    route: buildReturnRoute(ROAD_WAYPOINTS.highway4, 4),
    speedKmh: 84,
    comment: 'Tower crew',
    paths: EAST_BAY_PATHS
  },
  {
    stationId: 'QF6HWY-14',
    symbol: '/u',
    route: buildReturnRoute(ROAD_WAYPOINTS.altamontPass, 3),
    speedKmh: 76,
    comment: 'Over the Altamont'
  }
]

const HIKERS = [
  {
    stationId: 'QG6HKE-7',
    symbol: '/[',
    route: buildReturnRoute(TRAIL_WAYPOINTS.fiveCanyons, 2),
    speedKmh: 5,
    altitudeM: 280,
    comment: 'Ridge trail',
    paths: EAST_BAY_PATHS
  },
  {
    stationId: 'QK6TRV-7',
    symbol: '/[',
    route: buildReturnRoute(TRAIL_WAYPOINTS.mountDiablo, 3),
    speedKmh: 4,
    comment: 'Handheld on loan to the summit team',
    paths: DIRECT_PATHS
  }
]

const BOATS = [
  {
    stationId: 'QK6SEA-8',
    symbol: '/Y',
    route: buildLoopRoute(WATER_WAYPOINTS.southBay),
    speedKmh: 11,
    comment: 'Under sail',
    paths: PENINSULA_PATHS
  },
  {
    stationId: 'QK6FRY-8',
    symbol: '/s',
    route: buildReturnRoute(WATER_WAYPOINTS.vallejoFerry, 1),
    speedKmh: 48,
    comment: 'Aboard the ferry',
    paths: DIRECT_PATHS
  }
]

const AIRCRAFT = {
  stationId: 'QP6AIR-11',
  symbol: "/'",
  route: buildLoopRoute(FLIGHT_WAYPOINTS.coastTour),
  speedKmh: 195,
  altitudeM: 760,
  comment: 'Coast tour',
  paths: DIRECT_PATHS
}

export const MOBILE_STATION_BEACONS = [...ROAD_VEHICLES, ...HIKERS, ...BOATS, AIRCRAFT].map(buildMobileBeacon)

import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { buildFixedBeacon, buildObjectBeacon, buildStatusBeacon, buildWeatherBeacon } from '../beacons.js'
import {
  DIRECT_PATHS,
  EAST_BAY_PATHS,
  NORTH_BAY_PATHS,
  PENINSULA_PATHS,
  SOUTH_BAY_PATHS,
  TWO_HOP_PATHS
} from '../paths.js'

const HOME_STATIONS = [
  {
    stationId: 'QA6JLS',
    symbol: '/-',
    coordinates: [37.738, -122.47],
    comment: 'Home station',
    schedule: { ageMs: 24 * MINUTE_MS }
  },
  {
    stationId: 'QB6OLD',
    symbol: '/-',
    coordinates: [37.53, -122],
    comment: 'Back in the evening',
    schedule: { ageMs: 5 * HOUR_MS, isSilent: true }
  },
  {
    stationId: 'QK6TRV',
    symbol: '/-',
    coordinates: [37.45, -121.885],
    comment: 'Mobile as -9',
    paths: SOUTH_BAY_PATHS
  },
  {
    stationId: 'QC6PVT',
    symbol: '/-',
    coordinates: [37.93, -121.7],
    comment: 'Near Brentwood',
    ambiguityDigitCount: 2
  },
  { stationId: 'QJ6REJ', symbol: '/y', coordinates: [38.292, -122.458], comment: 'Unattended, rejects messages' },
  {
    stationId: 'QM6EOC',
    symbol: '/o',
    coordinates: [37.66, -121.77],
    comment: 'Net Tuesdays 19:30',
    paths: EAST_BAY_PATHS
  },
  { stationId: 'QU6UNI', symbol: '/K', coordinates: [37.428, -122.17], comment: 'Campus radio club' },
  { stationId: 'QH6YUK', symbol: '/-', coordinates: [37.26, -122.03], comment: 'こんにちは、73' },
  { stationId: 'QL6JRG', symbol: '/-', coordinates: [38.44, -122.714], comment: 'Grüße aus Santa Rosa' },
  {
    stationId: 'QP6CMP-7',
    symbol: '/;',
    coordinates: [37.2, -122.335],
    comment: 'Camping at Butano',
    paths: PENINSULA_PATHS
  },
  { stationId: 'QV6DLT', symbol: '/-', coordinates: [38.17, -121.72], comment: 'Rio Vista', paths: TWO_HOP_PATHS },
  { stationId: 'QD6DAV', symbol: '/-', coordinates: [38.445, -121.82], comment: 'Dixon' },
  { stationId: 'QC6GIL', symbol: '/y', coordinates: [37.01, -121.58], comment: 'Weak signal on 2 m' },
  {
    stationId: 'QB6BBS-1',
    symbol: '/B',
    coordinates: [37.13, -122.125],
    comment: 'Packet BBS on 145.050',
    paths: PENINSULA_PATHS
  },
  { stationId: 'QH6HSP', symbol: '/h', coordinates: [37.74, -121.43], comment: 'Hospital radio room' },
  { stationId: 'QT6SCH', symbol: '/K', coordinates: [36.93, -121.77], comment: 'High school radio club' }
]

const WEATHER_STATIONS = [
  {
    stationId: 'QW6MAR-13',
    coordinates: [37.97, -122.58],
    paths: EAST_BAY_PATHS,
    schedule: { ageMs: 4 * MINUTE_MS, historyIntervalMs: 10 * MINUTE_MS }
  },
  { stationId: 'QW6NAP-13', coordinates: [38.283, -122.3], comment: 'Napa vineyard', paths: NORTH_BAY_PATHS },
  { stationId: 'QW6HMB-13', coordinates: [37.39, -122.385], comment: 'Coastside', paths: PENINSULA_PATHS },
  { stationId: 'QW6LIV-13', coordinates: [37.79, -121.76], comment: 'Livermore hills', paths: EAST_BAY_PATHS },
  { stationId: 'QW6ALM-13', coordinates: [37.19, -121.85], comment: 'Almaden Valley', paths: SOUTH_BAY_PATHS },
  { stationId: 'QW6SUI-13', coordinates: [38.23, -121.92], comment: 'Suisun Marsh', paths: TWO_HOP_PATHS },
  { stationId: 'QW6TOM-13', coordinates: [38.24, -122.86], comment: 'Tomales' },
  { stationId: 'QW6SCZ-13', coordinates: [37.05, -122.02], comment: 'Scotts Valley' },
  { stationId: 'QW6STH-13', coordinates: [38.505, -122.47], comment: 'St. Helena', paths: TWO_HOP_PATHS },
  { stationId: 'QW6BOD-13', coordinates: [38.36, -122.97], comment: 'Bodega', paths: NORTH_BAY_PATHS },
  { stationId: 'QW6COE-13', coordinates: [37.19, -121.55], comment: 'Pine Ridge', paths: SOUTH_BAY_PATHS }
]

const OBJECTS = [
  {
    stationId: '146.940-Q',
    ownerId: 'QN6SKY-3',
    symbol: '/r',
    coordinates: [37.368, -122.2],
    comment: '146.940MHz T123 -060 Net Mon 20:00',
    paths: DIRECT_PATHS
  },
  {
    stationId: '444.275-Q',
    ownerId: 'QN6TAM-3',
    symbol: '/r',
    coordinates: [38.35, -122.58],
    comment: '444.275MHz T088 +500',
    paths: DIRECT_PATHS
  },
  {
    stationId: 'AID 3',
    ownerId: 'QM6EOC',
    symbol: '/+',
    coordinates: [37.585, -121.7],
    comment: 'Trail run aid station, water'
  },
  {
    stationId: 'SWAP/MEET',
    ownerId: 'QU6UNI',
    symbol: '/E',
    coordinates: [37.51, -121.83],
    comment: 'Saturday 07:00-12:00'
  },
  {
    stationId: '147.060-Q',
    ownerId: 'QN6VAC-3',
    symbol: '/r',
    coordinates: [38.03, -121.58],
    comment: '147.060MHz T100 +060',
    paths: EAST_BAY_PATHS
  }
]

// QS6NOP sends no position.
const STATUS_REPORTS = [
  { stationId: 'QS6NOP', statusText: 'New licensee, no GPS yet', paths: EAST_BAY_PATHS },
  { stationId: 'QA6JLS', statusText: 'Monitoring 146.520', schedule: { ageMs: 28 * MINUTE_MS } }
]

export const FIXED_STATION_BEACONS = [
  ...HOME_STATIONS.map(buildFixedBeacon),
  ...WEATHER_STATIONS.map(buildWeatherBeacon),
  ...OBJECTS.map(buildObjectBeacon),
  ...STATUS_REPORTS.map(buildStatusBeacon)
]

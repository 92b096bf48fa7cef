import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { buildFixedBeacon, buildTelemetryBeacons } from '../beacons.js'
import { getDailyWave, getWave } from '../cycles.js'
import { DIRECT_PATHS, EAST_BAY_PATHS } from '../paths.js'

const BAY_AREA_LON = -122.2

const SOLAR_SITE_TELEMETRY = {
  projectName: 'Solar site',
  channels: [
    { label: 'Battery', unit: 'V', step: 0.02, offset: 10 },
    { label: 'Solar', unit: 'A', step: 0.025 },
    { label: 'Cabinet', unit: 'degC', step: 0.25, offset: -10 },
    { label: 'Heard', unit: 'pkts', step: 1 },
    { label: 'Sent', unit: 'pkts', step: 1 }
  ],
  bitLabels: ['Charger', 'Fan', 'Alarm'],
  getFrame({ sentAt }) {
    const batteryV = 13.1 + 0.6 * getDailyWave(sentAt, BAY_AREA_LON, 16)
    const solarA = Math.max(0, 5.2 * getDailyWave(sentAt, BAY_AREA_LON, 12))
    const cabinetTempC = 19 + 8 * getDailyWave(sentAt, BAY_AREA_LON, 15)
    const heardCount = 110 + 60 * getDailyWave(sentAt, BAY_AREA_LON, 14) + 15 * getWave(sentAt, 3 * HOUR_MS)
    return {
      values: [batteryV, solarA, cabinetTempC, heardCount, 0.4 * heardCount],
      digital: [solarA > 0, cabinetTempC > 24, false]
    }
  }
}

const RIDGE_DIGIPEATER = { stationId: 'QN6DBL-3', paths: DIRECT_PATHS }

const DIGIPEATERS = [
  {
    ...RIDGE_DIGIPEATER,
    coordinates: [37.881, -122.02],
    comment: 'Ridge digipeater, solar',
    schedule: { ageMs: 14 * MINUTE_MS }
  },
  { stationId: 'QN6TAM-3', coordinates: [38.04, -122.77], comment: 'West Marin digipeater', paths: DIRECT_PATHS },
  { stationId: 'QN6SKY-3', coordinates: [37.3, -122.3], comment: 'Coastside digipeater', paths: DIRECT_PATHS },
  { stationId: 'QN6HAM-3', coordinates: [37.342, -121.643], comment: 'Mount Hamilton', paths: DIRECT_PATHS },
  { stationId: 'QN6VAC-3', coordinates: [38.4, -122.106], comment: 'Mount Vaca, solar', paths: EAST_BAY_PATHS }
]

const GATEWAYS = [
  {
    stationId: 'QE6GW-10',
    coordinates: [37.94, -122.3],
    comment: 'Receive-only gateway',
    schedule: { ageMs: 6 * MINUTE_MS }
  },
  { stationId: 'QE6OAK-10', coordinates: [37.835, -122.125], comment: 'Two-way gateway, Oakland hills' },
  { stationId: 'QE6SJC-10', coordinates: [37.29, -121.9], comment: 'San Jose gateway' },
  { stationId: 'QE6LRA-10', symbol: 'L&', coordinates: [37.55, -121.53], comment: 'LoRa gateway, 433.775 MHz' },
  { stationId: 'QE6WIN-10', coordinates: [38.525, -121.97], comment: 'Winters gateway' }
]

export const INFRASTRUCTURE_BEACONS = [
  ...DIGIPEATERS.map(station => buildFixedBeacon({ symbol: '/#', ...station })),
  ...GATEWAYS.map(station => buildFixedBeacon({ symbol: 'I&', ...station })),
  ...buildTelemetryBeacons({
    ...RIDGE_DIGIPEATER,
    telemetry: SOLAR_SITE_TELEMETRY,
    schedule: { ageMs: 9 * MINUTE_MS }
  }),
  ...buildTelemetryBeacons({ stationId: 'QN6VAC-3', paths: EAST_BAY_PATHS, telemetry: SOLAR_SITE_TELEMETRY })
]

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { getDailyWave, getWave } from './cycles.js'
import { createRandom } from './random.js'

const WARMEST_HOUR = 15
const EQUATOR_MEAN_TEMP_C = 28
const TEMP_DROP_C_PER_SQUARE_DEGREE = 0.0092
const PRESSURE_SYSTEM_PERIOD_MS = 3 * DAY_MS

/** Returns a function from a time to the weather of one station. Neighboring stations share a pressure system. */
export function createWeatherModel(stationId, [lat, lon]) {
  const random = createRandom(stationId)
  const meanTempC = EQUATOR_MEAN_TEMP_C - TEMP_DROP_C_PER_SQUARE_DEGREE * lat ** 2 + random.getNumber(-2, 1)
  const meanWindKmh = random.getNumber(9, 16)
  const noiseOffsetMs = random.getNumber(0, DAY_MS)

  return function getWeather(sampledAt) {
    const dailyWave = getDailyWave(sampledAt, lon, WARMEST_HOUR)
    const pressureWave = getWave(sampledAt - lon * HOUR_MS, PRESSURE_SYSTEM_PERIOD_MS)
    const noise = getWave(sampledAt + noiseOffsetMs, 170 * MINUTE_MS)
    const windSpeedKmh = meanWindKmh + 6 * dailyWave + 2 * noise
    const rainMm1h = Math.max(0, -2 * (pressureWave + 0.5))
    return {
      tempC: meanTempC + 4.5 * dailyWave + 0.3 * noise,
      humidityPct: 72 - 14 * dailyWave - 10 * pressureWave,
      pressureHpa: 1015 + 6 * pressureWave + 0.2 * noise,
      windDirDeg: 250 + 25 * noise,
      windSpeedKmh,
      gustKmh: 1.6 * windSpeedKmh,
      rainMm1h,
      rainMm24h: 9 * rainMm1h
    }
  }
}

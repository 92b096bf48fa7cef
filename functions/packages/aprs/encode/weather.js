import { KMH_PER_MPH, MM_PER_HUNDREDTH_INCH, WEATHER_SYMBOL_CODE } from '../constants.js'
import { formatCoordinates } from './coordinates.js'
import { assertText, formatDirection, formatInteger } from './fields.js'

const formatWindSpeed = speedKmh => formatInteger(speedKmh / KMH_PER_MPH, 3)
const formatTemperature = tempC => formatInteger(tempC * 1.8 + 32, 3)
const formatRain = rainMm => formatInteger(rainMm / MM_PER_HUNDREDTH_INCH, 3)
const formatPressure = pressureHpa => formatInteger(pressureHpa * 10, 5)

// 00 means 100 %, so the lowest encodable humidity is 1 %.
function formatHumidity(humidityPct) {
  return Math.round(humidityPct) >= 100 ? '00' : formatInteger(Math.max(humidityPct, 1), 2)
}

// The first four fields are mandatory: an absent sensor is written as dots.
const FIELDS = [
  { name: 'windDirDeg', prefix: '', formatValue: formatDirection, placeholder: '...' },
  { name: 'windSpeedKmh', prefix: '/', formatValue: formatWindSpeed, placeholder: '/...' },
  { name: 'gustKmh', prefix: 'g', formatValue: formatWindSpeed, placeholder: 'g...' },
  { name: 'tempC', prefix: 't', formatValue: formatTemperature, placeholder: 't...' },
  { name: 'rainMm1h', prefix: 'r', formatValue: formatRain, placeholder: '' },
  { name: 'rainMm24h', prefix: 'p', formatValue: formatRain, placeholder: '' },
  { name: 'humidityPct', prefix: 'h', formatValue: formatHumidity, placeholder: '' },
  { name: 'pressureHpa', prefix: 'b', formatValue: formatPressure, placeholder: '' }
]

/** Returns the information field of a weather report with a position. `weather` has the fields of a decoded report. */
export function encodeWeather({ lat, lon, weather, comment = '' }) {
  assertText('comment', comment)
  const coordinates = formatCoordinates({ lat, lon, symbolTable: '/', symbolCode: WEATHER_SYMBOL_CODE })
  const fields = FIELDS.map(({ name, prefix, formatValue, placeholder }) =>
    Number.isFinite(weather[name]) ? prefix + formatValue(weather[name]) : placeholder
  )
  return `!${coordinates}${fields.join('')} ${comment}`.trimEnd()
}

import { KMH_PER_MPH, MM_PER_HUNDREDTH_INCH } from '../constants.js'
import { cleanText } from './text.js'

// Wind is `DDD/SSS` or `cDDDsSSS`. The lookahead tells a weather report from a comment after the weather symbol.
const WIND_PATTERN = /^(?:c?([-\d. ]{3})?[/s]([-\d. ]{3}))?(?=[gtrpPhb][-\d. ]{2}|g\dt)/
// A field is a letter and a value. Dots or spaces mean that the sensor is absent.
const FIELD_PATTERNS = [
  /[grpPLls#][-\d. ]{1,3}/,
  /t-?[-\d. ]{1,3}/,
  /h(?:100|0\d\d|[-\d. ]{1,2})/,
  /b[-\d. ]{1,5}/,
  /[FVX][\d.]{3,4}/,
  // The excess characters of an overlong value, when another field follows.
  /[-\d. ](?=[-\d. ]{0,3}[gtrpPhbL][\d.]{2})/
]
const FIELD_SEQUENCE_PATTERN = new RegExp(`^(?:${FIELD_PATTERNS.map(pattern => pattern.source).join('|')})*`)
// A code for the software and the weather unit, such as `tU2k` or `.DsVP`, or the dot before a longer name.
const EQUIPMENT_CODE_PATTERN = /^(?:[\w.][\w-]{2,4}$|\.)/
const POSITIONLESS_HEADER_PATTERN = /^_\d{8}/

export function convertFahrenheitToCelsius(tempF) {
  return tempF === null ? null : (tempF - 32) / 1.8
}

/** Returns `value` times `scale`, or null when `value` is NaN or outside `min` to `max`. */
export function scaleMeasurement(value, min, max, scale) {
  return value >= min && value <= max ? value * scale : null
}

/** Makes `packet` a weather report, unless `weather` has no measurement. */
export function setWeather(packet, weather) {
  if (Object.values(weather).every(value => value === null)) return
  packet.type = 'weather'
  packet.weather = weather
}

/** Returns the integer after `letter` in `fields`, or NaN. */
function readField(fields, letter) {
  const letterIndex = fields.indexOf(letter)
  return letterIndex === -1 ? NaN : parseInt(fields.slice(letterIndex + 1), 10)
}

function parseMeasurements(windMatch, fields) {
  const humidityPct = readField(fields, 'h')
  return {
    windDirDeg: scaleMeasurement(parseInt(windMatch[1], 10), 0, 360, 1),
    windSpeedKmh: scaleMeasurement(parseInt(windMatch[2], 10), 0, 999, KMH_PER_MPH),
    gustKmh: scaleMeasurement(readField(fields, 'g'), 0, 999, KMH_PER_MPH),
    tempC: convertFahrenheitToCelsius(scaleMeasurement(readField(fields, 't'), -99, 999, 1)),
    pressureHpa: scaleMeasurement(readField(fields, 'b') / 10, 1, 9999, 1),
    // The two-digit field sends 100 % as 00.
    humidityPct: humidityPct === 0 ? 100 : scaleMeasurement(humidityPct, 1, 100, 1),
    rainMm1h: scaleMeasurement(readField(fields, 'r'), 0, 999, MM_PER_HUNDREDTH_INCH),
    rainMm24h: scaleMeasurement(readField(fields, 'p'), 0, 999, MM_PER_HUNDREDTH_INCH)
  }
}

/** Copies the weather fields at the start of `text` to `packet`. Returns the text after them. */
export function extractWeather(packet, text) {
  const windMatch = WIND_PATTERN.exec(text)
  if (!windMatch) return text

  const textAfterWind = text.slice(windMatch[0].length)
  const fields = FIELD_SEQUENCE_PATTERN.exec(textAfterWind)[0]
  const weather = parseMeasurements(windMatch, fields)
  // A compressed position carries the wind in its own course and speed.
  if (windMatch[0] === '' && packet.position) {
    weather.windDirDeg = packet.position.courseDeg
    weather.windSpeedKmh = packet.position.speedKmh
  }
  setWeather(packet, weather)
  return textAfterWind.slice(fields.length).replace(EQUIPMENT_CODE_PATTERN, '')
}

export function decodePositionlessWeather(packet) {
  const headerMatch = POSITIONLESS_HEADER_PATTERN.exec(packet.payload)
  if (!headerMatch) return

  const comment = extractWeather(packet, packet.payload.slice(headerMatch[0].length))
  if (packet.weather) packet.comment = cleanText(comment)
}

import { convertFahrenheitToCelsius, scaleMeasurement, setWeather } from './weather.js'

// Peet Bros Ultimeter stations send signed 16-bit words in hexadecimal, and `----` for an absent sensor.
const WORDS_PATTERN = /^(?:\$ULTW|!!)((?:[0-9A-Fa-f]{4}|----){5,})/
const WORD_PATTERN = /.{4}/g
const DIRECTION_MASK = 0xff
const DEGREES_PER_DIRECTION_UNIT = 360 / 255

// The index of each measurement's word. All but the direction are in tenths: km/h, °F, hPa and percent.
const PACKET_LAYOUT = { gust: 0, direction: 1, temperature: 2, pressure: 4, humidity: 8, averageSpeed: 12 }
const LOG_LAYOUT = { currentSpeed: 0, direction: 1, temperature: 2, pressure: 4, humidity: 6, averageSpeed: 11 }

function parseSignedWord(word) {
  const value = parseInt(word, 16)
  return value >= 0x8000 ? value - 0x10000 : value
}

// The high byte holds a calibration offset.
function convertDirection(word) {
  return Number.isNaN(word) ? null : Math.round((word & DIRECTION_MASK) * DEGREES_PER_DIRECTION_UNIT)
}

function decodeWords(packet, layout) {
  const match = WORDS_PATTERN.exec(packet.payload)
  if (!match) return

  const words = match[1].match(WORD_PATTERN).map(parseSignedWord)
  const readTenths = (index, min, max) => scaleMeasurement(words[index] / 10, min, max, 1)
  setWeather(packet, {
    windDirDeg: convertDirection(words[layout.direction]),
    windSpeedKmh: readTenths(layout.averageSpeed, 0, 999) ?? readTenths(layout.currentSpeed, 0, 999),
    gustKmh: readTenths(layout.gust, 0, 999),
    tempC: convertFahrenheitToCelsius(readTenths(layout.temperature, -99, 999)),
    pressureHpa: readTenths(layout.pressure, 1, 9999),
    humidityPct: readTenths(layout.humidity, 1, 100),
    rainMm1h: null,
    rainMm24h: null
  })
}

export function decodeUltimeterPacket(packet) {
  decodeWords(packet, PACKET_LAYOUT)
}

export function decodeUltimeterLog(packet) {
  decodeWords(packet, LOG_LAYOUT)
}

import moment from 'moment'

export const GPX_MIME_TYPE = 'application/gpx+xml'

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1'
const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }
// XML 1.0 cannot represent most control characters, lone surrogates, U+FFFE or U+FFFF, even as references.
const NON_XML_CHARACTER_PATTERN = /^[\p{Cc}\p{Cs}\uFFFE\uFFFF]$/u
const FILE_NAME_CHARACTER_PATTERN = /^[\p{L}\p{M}\p{N}_()-]$/u
// File systems allow 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_CODE_POINT_COUNT = 50

// Patterns are applied to single code points, because Babel's form of a Unicode pattern mismatches lone surrogates.
const mapCodePoints = (text, mapCharacter) => Array.from(text, mapCharacter).join('')

function escapeXmlCharacter(character) {
  return NON_XML_CHARACTER_PATTERN.test(character) ? ' ' : (ENTITY_BY_CHARACTER[character] ?? character)
}

function sanitizeFileNameCharacter(character) {
  return FILE_NAME_CHARACTER_PATTERN.test(character) ? character : ' '
}

function encodeTime(timestamp) {
  return `<time>${new Date(timestamp).toISOString()}</time>`
}

// The schema's decimals have no exponent, and its longitudes exclude +180.
function encodePoint({ lat, lon, altitudeM, fixedAt }) {
  const coordinates = `lat="${lat.toFixed(6)}" lon="${(lon === 180 ? -180 : lon).toFixed(6)}"`
  const elevation = altitudeM === null ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`
  return `<trkpt ${coordinates}>${elevation}${encodeTime(fixedAt)}</trkpt>`
}

const joinLines = lines => `${lines.join('\n')}\n`

/** Encodes one track as GPX 1.1 in parts: `encodeHeader()`, `encodePoints(points)` repeatedly, then `encodeFooter()`. */
export function createGpxEncoder({ name, startedAt }) {
  const nameElement = `<name>${mapCodePoints(name, escapeXmlCharacter)}</name>`
  let segmentIndex = null

  function encodeHeader() {
    return joinLines([
      '<?xml version="1.0" encoding="UTF-8"?>',
      `<gpx version="1.1" creator="Widepath" xmlns="${GPX_NAMESPACE}"`,
      '  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"',
      `  xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">`,
      `<metadata>${nameElement}${encodeTime(startedAt)}</metadata>`,
      `<trk>${nameElement}`,
      '<trkseg>'
    ])
  }

  function encodePoints(points) {
    const lines = []
    for (const point of points) {
      if (segmentIndex !== null && point.segmentIndex !== segmentIndex) lines.push('</trkseg>', '<trkseg>')
      segmentIndex = point.segmentIndex
      lines.push(encodePoint(point))
    }
    return joinLines(lines)
  }

  function encodeFooter() {
    return joinLines(['</trkseg>', '</trk>', '</gpx>'])
  }

  return { encodeHeader, encodePoints, encodeFooter }
}

/** Returns a name such as "2027-01-08 Ridge loop.gpx". The date keeps it from being empty, hidden or reserved. */
export function buildGpxFileName({ name, startedAt }) {
  const safeName = mapCodePoints(name, sanitizeFileNameCharacter).replace(/ +/g, ' ').trim()
  const shortName = Array.from(safeName).slice(0, MAX_FILE_NAME_CODE_POINT_COUNT).join('')
  const baseName = `${moment(startedAt).format('YYYY-MM-DD')} ${shortName}`
  return `${baseName.trim()}.gpx`
}

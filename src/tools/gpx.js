import moment from 'moment'

export const GPX_MIME_TYPE = 'application/gpx+xml'

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1'
const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }
// XML 1.0 cannot represent most control characters, lone surrogates, U+FFFE or U+FFFF, even as references.
const NON_XML_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu
const FILE_NAME_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}_()-]+/gu
// File systems allow 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_CODE_POINT_COUNT = 50

function escapeText(text) {
  return text.replace(NON_XML_CHARACTER_PATTERN, ' ').replace(/[&<>]/g, character => ENTITY_BY_CHARACTER[character])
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
  const nameElement = `<name>${escapeText(name)}</name>`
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
  const codePoints = Array.from(name.replace(FILE_NAME_SEPARATOR_PATTERN, ' ').trim())
  const safeName = codePoints.slice(0, MAX_FILE_NAME_CODE_POINT_COUNT).join('')
  const baseName = `${moment(startedAt).format('YYYY-MM-DD')} ${safeName}`
  return `${baseName.trim()}.gpx`
}

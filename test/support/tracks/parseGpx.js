import { XMLParser } from 'fast-xml-parser'

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: name => name === 'trkseg' || name === 'trkpt'
})

/** Returns the `gpx` element of `text` as an object of strings. Throws if `text` is not well-formed XML. */
export function parseGpx(text) {
  return parser.parse(text, true).gpx
}

export function countSegmentPoints(text) {
  return parseGpx(text).trk.trkseg.map(segment => segment.trkpt.length)
}

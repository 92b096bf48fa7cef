import { parseStationId } from '../callsign.js'
import { ALTERNATE_TABLE, PRIMARY_TABLE } from '../constants.js'

const DOT_SYMBOL_CODE = '/'
const SYMBOL_CODES_BY_SSID = "/aUfbYX's><OjRkv"
const SYMBOL_COUNT = 94

// GPSCnn (primary table) and GPSEnn (alternate table) number the symbols from 01.
const NUMBERED_DESTINATION_PATTERN = /^GPS([CE])(\d\d)/
const NUMBERED_CODE_OFFSET = 32
// In GPSxyz, x selects a table and a range of codes, y a code in that range, and z an optional overlay.
const LETTERED_DESTINATION_PATTERN = /^(?:GPS|SPC|SYM)([A-Z])([A-Z0-9])([A-Z0-9])?/
const CODE_RANGES = [
  { primary: 'B', alternate: 'O', selectors: 'BCDEFGHIJKLMNOP', codes: '!"#$%&\'()*+,-./' },
  { primary: 'P', alternate: 'A', selectors: '0123456789', codes: '0123456789' },
  { primary: 'M', alternate: 'N', selectors: 'RSTUVWX', codes: ':;<=>?@' },
  { primary: 'P', alternate: 'A', selectors: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', codes: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' },
  { primary: 'H', alternate: 'D', selectors: 'STUVWX', codes: '[\\]^_`' },
  { primary: 'L', alternate: 'S', selectors: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', codes: 'abcdefghijklmnopqrstuvwxyz' },
  { primary: 'J', alternate: 'Q', selectors: '1234', codes: '{|}~' }
]

function parseNumberedSymbol(destination) {
  const match = NUMBERED_DESTINATION_PATTERN.exec(destination)
  if (!match) return null

  const symbolNumber = Number(match[2])
  if (symbolNumber < 1 || symbolNumber > SYMBOL_COUNT) return null
  return {
    symbolTable: match[1] === 'C' ? PRIMARY_TABLE : ALTERNATE_TABLE,
    symbolCode: String.fromCharCode(NUMBERED_CODE_OFFSET + symbolNumber)
  }
}

function parseLetteredSymbol(destination) {
  const match = LETTERED_DESTINATION_PATTERN.exec(destination)
  if (!match) return null

  const [, rangeLetter, selector, overlay = ALTERNATE_TABLE] = match
  const range = CODE_RANGES.find(
    ({ primary, alternate, selectors }) => [primary, alternate].includes(rangeLetter) && selectors.includes(selector)
  )
  if (!range) return null
  return {
    symbolTable: rangeLetter === range.primary ? PRIMARY_TABLE : overlay,
    symbolCode: range.codes[range.selectors.indexOf(selector)]
  }
}

function getSsidSymbol(stationId) {
  const { ssid } = parseStationId(stationId)
  return { symbolTable: PRIMARY_TABLE, symbolCode: SYMBOL_CODES_BY_SSID[ssid] ?? DOT_SYMBOL_CODE }
}

/** Returns `{ symbolTable, symbolCode }`. An NMEA sentence has no symbol: the destination or the SSID selects it. */
export function getNmeaSymbol({ destination, senderId }) {
  return parseNumberedSymbol(destination) ?? parseLetteredSymbol(destination) ?? getSsidSymbol(senderId)
}

import { ALTERNATE_TABLE } from '@widepath/aprs'

import SYMBOL_DEFINITIONS from './symbolDefinitions.json'

/** Key in SYMBOL_IMAGES of an arrowhead that points north. */
export const COURSE_ARROW_IMAGE_KEY = 'courseArrow'

// A digit or capital letter in the table position selects the alternate table and is drawn on top of the symbol.
const OVERLAY_PATTERN = /^[0-9A-Z]$/

const UNKNOWN_SYMBOL = { imageKey: 'unknown', overlay: null, nameKey: 'symbols.unknown' }

// Overlay and code pairs whose customary meaning is more specific than that of the base symbol.
const OVERLAY_NAMES = {
  '1#': 'fillInDigipeater',
  'L#': 'loraDigipeater',
  'I&': 'iGate',
  'R&': 'receiveOnlyIGate',
  'L&': 'loraIGate',
  'D&': 'digitalVoiceGateway',
  A0: 'allStarNode',
  E0: 'echoLinkNode',
  I0: 'irlpNode',
  W0: 'wiresNode',
  Wa: 'winlinkGateway',
  'S;': 'summitActivation',
  'E>': 'electricCar'
}

const COMMON_SYMBOL_IDS = '/[ /> /b /< /k /j /v /u /R /- /y /; S; /$ \\K /Y /s /C /O /g'.split(' ')

/** Resolves any table and code pair. An absent, invalid or unassigned pair gives a neutral symbol. */
export function getSymbol(symbolTable, symbolCode) {
  const overlay = OVERLAY_PATTERN.test(symbolTable) ? symbolTable : null
  const definition = SYMBOL_DEFINITIONS[`${overlay ? ALTERNATE_TABLE : symbolTable}${symbolCode}`]
  if (!definition) return UNKNOWN_SYMBOL

  const name = OVERLAY_NAMES[`${symbolTable}${symbolCode}`] ?? definition.key
  const imageKey = overlay ? `${definition.key}OverlayBase` : definition.key
  return { imageKey, overlay, nameKey: `symbols.${name}` }
}

const assignedSymbolIds = Object.keys(SYMBOL_DEFINITIONS).filter(symbolId => SYMBOL_DEFINITIONS[symbolId])
const selectableSymbolIds = new Set([...COMMON_SYMBOL_IDS, ...assignedSymbolIds, ...Object.keys(OVERLAY_NAMES)])

/** Every named symbol as `{ symbolTable, symbolCode, nameKey }`, those common on a phone first. */
export const SELECTABLE_SYMBOLS = [...selectableSymbolIds].map(([symbolTable, symbolCode]) => ({
  symbolTable,
  symbolCode,
  nameKey: getSymbol(symbolTable, symbolCode).nameKey
}))

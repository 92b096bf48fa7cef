import SYMBOL_DEFINITIONS from './symbolDefinitions.json'
import { SYMBOL_IMAGES } from './symbolImages'
import { COURSE_ARROW_IMAGE_KEY, getSymbol, SELECTABLE_SYMBOLS } from './symbols'
import english from '../../i18n/locales/en.json'

const SYMBOL_CODES = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index))
const SYMBOL_TABLES = [...'/\\0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ']
const ALL_SYMBOLS = SYMBOL_TABLES.flatMap(symbolTable => SYMBOL_CODES.map(code => getSymbol(symbolTable, code)))

describe('getSymbol', () => {
  it('resolves a code of the primary table', () => {
    expect(getSymbol('/', '>')).toEqual({ imageKey: 'car', overlay: null, nameKey: 'symbols.car' })
  })

  it('resolves a code of the alternate table', () => {
    expect(getSymbol('\\', '&')).toEqual({ imageKey: 'gateway', overlay: null, nameKey: 'symbols.gateway' })
  })

  it('reads an overlay character as the alternate table', () => {
    expect(getSymbol('X', '&')).toEqual({ imageKey: 'gatewayOverlayBase', overlay: 'X', nameKey: 'symbols.gateway' })
  })

  it('names an overlay that has a customary meaning', () => {
    expect(getSymbol('R', '&').nameKey).toBe('symbols.receiveOnlyIGate')
  })

  it.each([
    [null, null],
    [undefined, undefined],
    ['/', '|'],
    ['?', '>'],
    ['/', 'é']
  ])('returns the neutral symbol for table %p and code %p', (symbolTable, symbolCode) => {
    expect(getSymbol(symbolTable, symbolCode)).toEqual({
      imageKey: 'unknown',
      overlay: null,
      nameKey: 'symbols.unknown'
    })
  })
})

describe('symbol assets', () => {
  it('lists all 94 codes of both tables', () => {
    expect(Object.keys(SYMBOL_DEFINITIONS)).toHaveLength(188)
  })

  it('has exactly the images that the symbols and the course arrow use', () => {
    const usedImageKeys = new Set([...ALL_SYMBOLS.map(symbol => symbol.imageKey), COURSE_ARROW_IMAGE_KEY])

    expect(new Set(Object.keys(SYMBOL_IMAGES))).toEqual(usedImageKeys)
  })

  it('has exactly the English names that the symbols use', () => {
    const nameKeys = Object.keys(english.symbols).map(name => `symbols.${name}`)

    expect(new Set(nameKeys)).toEqual(new Set(ALL_SYMBOLS.map(symbol => symbol.nameKey)))
  })
})

describe('SELECTABLE_SYMBOLS', () => {
  it('starts with a person and a car', () => {
    expect(SELECTABLE_SYMBOLS.slice(0, 2)).toEqual([
      { symbolTable: '/', symbolCode: '[', nameKey: 'symbols.person' },
      { symbolTable: '/', symbolCode: '>', nameKey: 'symbols.car' }
    ])
  })

  it('lists no name twice', () => {
    expect(new Set(SELECTABLE_SYMBOLS.map(symbol => symbol.nameKey)).size).toBe(SELECTABLE_SYMBOLS.length)
  })
})

import { SELECTABLE_SYMBOLS } from '../../ui/symbols'

const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g

// Upper case maps the dotless Turkish ı to I, and removing the marks maps İ to it.
function foldText(text) {
  return text.normalize('NFKD').toUpperCase().replace(COMBINING_MARK_PATTERN, '')
}

/** Returns the symbols whose two-character code is `query`, or whose name, translated by `t`, has all its words. */
export function searchSymbols(query, t) {
  const code = query.normalize('NFKC').trim()
  const words = foldText(query).split(/\s+/)
  return SELECTABLE_SYMBOLS.filter(({ symbolTable, symbolCode, nameKey }) => {
    const name = foldText(t(nameKey))
    return symbolTable + symbolCode === code || words.every(word => name.includes(word))
  })
}

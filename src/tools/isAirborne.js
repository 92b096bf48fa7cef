// Glider, helicopter and small aircraft.
const PRIMARY_SYMBOL_CODES = new Set(['g', 'X', "'"])
// Balloon or rocket, and large aircraft.
const ANY_TABLE_SYMBOL_CODES = new Set(['O', '^'])

/** On the ground, a climb rate is mostly GPS noise. */
export function isAirborne({ symbolTable, symbolCode }) {
  return ANY_TABLE_SYMBOL_CODES.has(symbolCode) || (symbolTable === '/' && PRIMARY_SYMBOL_CODES.has(symbolCode))
}

export function SymbolPickerScreen() {
  return null
}

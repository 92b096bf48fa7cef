/** The TextField props for typing a callsign. */
export const CALLSIGN_INPUT_PROPS = {
  isMonospaced: true,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
  returnKeyType: 'next',
  submitBehavior: 'submit'
}

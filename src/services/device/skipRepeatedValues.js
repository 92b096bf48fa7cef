/** Wraps `onChange` so that it is not called twice in a row with the same value. */
export function skipRepeatedValues(onChange) {
  let lastValue

  return value => {
    if (value === lastValue) return
    lastValue = value
    onChange(value)
  }
}

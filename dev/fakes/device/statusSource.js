/** Stands in for the appState and network services. `setValue` reports a new boolean to every subscriber. */
export function createFakeStatusSource(initialValue) {
  const subscribers = new Set()
  let value = initialValue
  return {
    subscribe(onChange) {
      subscribers.add(onChange)
      onChange(value)
      return () => subscribers.delete(onChange)
    },
    setValue(newValue) {
      if (newValue === value) return
      value = newValue
      subscribers.forEach(onChange => onChange(value))
    }
  }
}

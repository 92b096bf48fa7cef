import { useMemo } from 'react'

/** Returns a copy of `value` without its undefined fields, whose identity changes only when its content does. */
export function useJsonValue(value) {
  const json = JSON.stringify(value)
  return useMemo(() => JSON.parse(json), [json])
}

import { shallowEqual } from 'react-redux'

import { selectAreEffectsStarted } from '../runtime'

const NO_VALUE = Symbol('no value')

/**
 * Calls `onChange(value, listenerApi)` when effects start and whenever `selectValue` returns a different value.
 * Values are compared shallowly, so select primitives, or small arrays and plain objects.
 */
export function watchSelector(startListening, selectValue, onChange) {
  let previousValue = NO_VALUE
  const hasChanged = state => selectAreEffectsStarted(state) && !shallowEqual(selectValue(state), previousValue)

  startListening({
    predicate: (_action, state) => hasChanged(state),
    effect: (_action, listenerApi) => {
      // An earlier listener can dispatch, which makes the state passed to the predicate outdated.
      const state = listenerApi.getState()
      if (!hasChanged(state)) return undefined
      previousValue = selectValue(state)
      return onChange(previousValue, listenerApi)
    }
  })
}

import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '../../store/runtime'

/** Runs the memoized `effect` while the screen is focused and the app is in the foreground. */
export function useVisibleEffect(effect) {
  const isForeground = useSelector(selectIsForeground)
  useFocusEffect(useCallback(() => (isForeground ? effect() : undefined), [effect, isForeground]))
}

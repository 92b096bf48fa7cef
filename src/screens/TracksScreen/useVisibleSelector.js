import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '../../store/runtime'

/** Like useSelector, but keeps its value while the screen is hidden, so that a background fix renders nothing. */
export function useVisibleSelector(selectValue) {
  const isFocused = useIsFocused()
  const isForeground = useSelector(selectIsForeground)
  const isVisible = isFocused && isForeground
  return useSelector(selectValue, (previousValue, value) => !isVisible || previousValue === value)
}

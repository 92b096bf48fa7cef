import { useSelector } from 'react-redux'

import { selectFormatters } from '../../store/settings'

/** Returns the number, unit and time formatters for the user's language and units. */
export function useFormatters() {
  return useSelector(selectFormatters)
}

import { useDispatch } from 'react-redux'

import { retryHistory } from '../../store/history'
import { retryFeed } from '../../store/stations'

/** Returns a function that reopens both of the page's listeners, since they usually fail together. */
export function useRetry() {
  const dispatch = useDispatch()
  return () => {
    dispatch(retryFeed())
    dispatch(retryHistory())
  }
}

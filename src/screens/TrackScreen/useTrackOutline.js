import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { loadTrackOutline } from '../../store/tracks'

/** Returns the result of loadTrackOutline as `outline`, which is null while it loads. */
export function useTrackOutline(trackId) {
  const dispatch = useDispatch()
  const [outline, setOutline] = useState(null)
  const isLoading = outline === null

  useEffect(() => {
    if (isLoading) dispatch(loadTrackOutline(trackId)).then(setOutline)
  }, [dispatch, isLoading, trackId])

  return { outline, reloadOutline: () => setOutline(null) }
}

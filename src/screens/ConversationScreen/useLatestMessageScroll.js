import { useCallback, useEffect, useRef, useState } from 'react'

import { useIsMotionReduced } from '../../ui'

const SCROLLED_BACK_OFFSET_PT = 160

/** Scrolls an inverted list to each new `latestMessage`, except to an incoming one while the user reads older ones. */
export function useLatestMessageScroll(latestMessage) {
  const listRef = useRef(null)
  const previousMessageRef = useRef(latestMessage)
  const isMotionReduced = useIsMotionReduced()
  const [isScrolledBack, setIsScrolledBack] = useState(false)

  const scrollToLatest = useCallback(
    () => listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
    [isMotionReduced]
  )

  useEffect(() => {
    const isNew = latestMessage.id !== previousMessageRef.current.id
    previousMessageRef.current = latestMessage
    if (isNew && (latestMessage.direction === 'out' || !isScrolledBack)) scrollToLatest()
  }, [latestMessage, isScrolledBack, scrollToLatest])

  const handleScroll = ({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET_PT)

  return { listRef, isScrolledBack, handleScroll, scrollToLatest }
}

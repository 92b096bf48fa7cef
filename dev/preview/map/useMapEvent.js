import { useContext, useLayoutEffect } from 'react'

import { MapContext } from './mapContext'

export function useMapEvent(eventName, listener) {
  const { map } = useContext(MapContext)

  useLayoutEffect(() => map.on(eventName, listener).unsubscribe, [map, eventName, listener])
}

import { createContext } from 'react'

/** `{ map, pressTargets, pendingImageNames }` of the enclosing MapView; `map` is the maplibre-gl instance. */
export const MapContext = createContext(null)

/** The id of the enclosing source. */
export const SourceIdContext = createContext(null)

/** The MapContext value of every mounted MapView. */
export const mountedMapViews = new Set()

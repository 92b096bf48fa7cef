import { createContext } from 'react'

/** `{ hasGlyphs, registerImages }` of the enclosing BaseMap. Text layers must not be mounted without glyphs. */
export const MapStyleContext = createContext(null)

/** `{ zoom, bounds }` of the area that the enclosing BaseMap can show before its next update. */
export const DrawAreaContext = createContext(null)

import { memo } from 'react'

import { useServices } from '../ServicesContext'
import { SYMBOL_IMAGES } from '../symbols'

/** Each image has its own Images element, because iOS reloads all images of an element whose prop changes. */
export const SymbolImage = memo(function SymbolImage({ imageKey }) {
  const { Images } = useServices().map.components
  return <Images images={{ [imageKey]: SYMBOL_IMAGES[imageKey] }} />
})

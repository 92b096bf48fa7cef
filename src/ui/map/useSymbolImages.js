import { useContext, useEffect } from 'react'

import { MapStyleContext } from './mapContexts'
import { COURSE_ARROW_IMAGE_KEY } from '../symbols'

/** Adds the images that the features of `shape` name to the enclosing BaseMap. */
export function useSymbolImages(shape) {
  const { registerImages } = useContext(MapStyleContext)
  useEffect(() => {
    const imageKeys = shape.features.map(feature => feature.properties.image).filter(Boolean)
    registerImages([COURSE_ARROW_IMAGE_KEY, ...imageKeys])
  }, [registerImages, shape])
}

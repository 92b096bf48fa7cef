import { useContext, useLayoutEffect } from 'react'

import { MapContext, mountedMapViews } from './mapContext'
import { useMapEvent } from './useMapEvent'

/** `entry` is an image source, or `{ image, sdf, … }`. */
async function addImage(mapView, name, entry) {
  const { map, pendingImageNames } = mapView
  if (map.hasImage(name) || pendingImageNames.has(name)) return

  const { image: source = entry, sdf, stretchX, stretchY, content } = entry
  const image = new Image()
  image.src = source.uri
  pendingImageNames.add(name)
  await image.decode()
  pendingImageNames.delete(name)

  if (mountedMapViews.has(mapView))
    map.addImage(name, image, { pixelRatio: source.scale, sdf, stretchX, stretchY, content })
}

export function Images({ images = {}, onImageMissing }) {
  const mapView = useContext(MapContext)

  useLayoutEffect(() => {
    Object.entries(images).forEach(([name, entry]) => addImage(mapView, name, entry))
  }, [mapView, images])

  useMapEvent('styleimagemissing', ({ id: name }) => {
    if (!mapView.pendingImageNames.has(name)) onImageMissing?.(name)
  })

  return null
}

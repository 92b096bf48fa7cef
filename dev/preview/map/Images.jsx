import { useContext, useLayoutEffect } from 'react'

import { MapContext, mountedMapViews } from './mapContext'
import { useMapEvent } from './useMapEvent'

// maplibre-gl has no mipmaps for icons: an image that is drawn far below its size would get jagged edges.
const MAX_IMAGE_WIDTH_PT = 48

async function decodeImage({ uri, width, scale }) {
  const image = new Image()
  image.src = uri
  await image.decode()
  const resizeWidth = Math.round(Math.min(width * scale, MAX_IMAGE_WIDTH_PT * window.devicePixelRatio))
  return createImageBitmap(image, { resizeWidth, resizeQuality: 'high' })
}

/** `entry` is an image source, or `{ image, sdf }`. */
async function addImage(mapView, name, entry) {
  const { map, pendingImageNames } = mapView
  if (map.hasImage(name) || pendingImageNames.has(name)) return

  const { image: source = entry, sdf } = entry
  pendingImageNames.add(name)
  const bitmap = await decodeImage(source)
  pendingImageNames.delete(name)

  if (mountedMapViews.has(mapView)) map.addImage(name, bitmap, { pixelRatio: bitmap.width / source.width, sdf })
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

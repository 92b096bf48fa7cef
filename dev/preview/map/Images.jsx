import { useContext, useLayoutEffect } from 'react'

import { MapContext, mountedMapViews } from './mapContext'

// maplibre-gl has no mipmaps for icons: an image that is drawn far below its size would get jagged edges.
const MAX_IMAGE_WIDTH_PT = 48

async function decodeImage({ uri, width, scale }) {
  const image = new Image()
  image.src = uri
  await image.decode()
  const resizeWidth = Math.round(Math.min(width * scale, MAX_IMAGE_WIDTH_PT * window.devicePixelRatio))
  return createImageBitmap(image, { resizeWidth, resizeQuality: 'high' })
}

async function addImage(mapView, name, source) {
  const { map, pendingImageNames } = mapView
  if (map.hasImage(name) || pendingImageNames.has(name)) return

  pendingImageNames.add(name)
  const bitmap = await decodeImage(source)
  pendingImageNames.delete(name)

  if (mountedMapViews.has(mapView)) map.addImage(name, bitmap, { pixelRatio: bitmap.width / source.width })
}

export function Images({ images }) {
  const mapView = useContext(MapContext)

  useLayoutEffect(() => {
    Object.entries(images).forEach(([name, source]) => addImage(mapView, name, source))
  }, [mapView, images])

  return null
}

import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { fitCamera } from '../../tools/mapCamera'
import { selectUserPosition } from '../location'
import { selectViewport } from '../map'
import { selectCameraOverride, selectCarDisplay, selectRoutedPosition } from './carSlice'

const DEFAULT_ZOOM = 10
const MAX_FITTED_ZOOM = 15
// Keeps a symbol and its label at each end of the line visible.
const FITTED_AREA_FRACTION = 0.7

function getFittedArea({ size, insets }) {
  return {
    width: Math.max(size.width - insets.left - insets.right, 1) * FITTED_AREA_FRACTION,
    height: Math.max(size.height - insets.top - insets.bottom, 1) * FITTED_AREA_FRACTION
  }
}

function getCamera(override, display, userPosition, routedPosition, phoneViewport) {
  if (override.zoom === null && userPosition && routedPosition && display.size) {
    return fitCamera(userPosition, routedPosition, { ...getFittedArea(display), maxZoom: MAX_FITTED_ZOOM })
  }
  const trackedPosition = userPosition ?? routedPosition
  const { center, zoom } = trackedPosition ? { center: trackedPosition, zoom: DEFAULT_ZOOM } : phoneViewport
  return { center: override.center ?? center, zoom: override.zoom ?? zoom }
}

/** `{ center, zoom }`. Until the driver pans or zooms, it shows the whole route, or else the area around the car. */
export const selectCarCamera = createSelector(
  [selectCameraOverride, selectCarDisplay, selectUserPosition, selectRoutedPosition, selectViewport],
  getCamera,
  { memoize: lruMemoize }
)

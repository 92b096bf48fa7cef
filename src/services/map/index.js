import Mapbox from '@rnmapbox/maps'
import { createCodedError } from '@widepath/domain'

import { ShapeSource } from './ShapeSource'

async function initializeMapbox(accessToken) {
  // On Android setTelemetryEnabled constructs a MapView, which crashes the app if no token is set.
  if (!accessToken) throw createCodedError('missingToken', 'MAPBOX_ACCESS_TOKEN is not set')

  await Mapbox.setAccessToken(accessToken)
  Mapbox.setTelemetryEnabled(false)
}

export function createMapService({ accessToken }) {
  const { MapView, Camera, Images, VectorSource, SymbolLayer, CircleLayer, LineLayer, FillLayer } = Mapbox
  let initialization = null

  return {
    components: { MapView, Camera, Images, ShapeSource, VectorSource, SymbolLayer, CircleLayer, LineLayer, FillLayer },

    /** Must resolve before a MapView is mounted. The phone and the car share one initialization. */
    initialize() {
      initialization ??= initializeMapbox(accessToken)
      return initialization
    }
  }
}

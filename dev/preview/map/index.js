import { Camera } from './Camera'
import { Images } from './Images'
import { CircleLayer, FillLayer, LineLayer, SymbolLayer } from './layers'
import { MapView } from './MapView'
import { ShapeSource, VectorSource } from './sources'

export { mapInspector } from './mapInspector'

/** The `map` service for a browser: the subset of @rnmapbox/maps that the app uses, on maplibre-gl. */
export function createPreviewMap() {
  return {
    initialize: () => Promise.resolve(),
    components: { MapView, Camera, Images, ShapeSource, VectorSource, SymbolLayer, CircleLayer, LineLayer, FillLayer }
  }
}

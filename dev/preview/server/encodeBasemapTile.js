import { fromGeojsonVt } from '@maplibre/vt-pbf'

import { loadBasemapFeatures } from './loadBasemapFeatures.js'

const INDEX_OPTIONS = { indexMaxZoom: 0 }
const TILE_OPTIONS = { version: 2, extent: 4096 }

let layerIndexesPromise = null

async function buildLayerIndexes() {
  // Jest compiles a static import to require(), for which this package exports nothing.
  const { GeoJSONVT } = await import('@maplibre/geojson-vt')
  return Object.entries(loadBasemapFeatures()).map(([name, geoJson]) => [name, new GeoJSONVT(geoJson, INDEX_OPTIONS)])
}

/** Indexes the basemap on the first call, which blocks the event loop for about a second. */
export function loadLayerIndexes() {
  layerIndexesPromise ??= buildLayerIndexes()
  return layerIndexesPromise
}

/** Returns one vector tile of the offline basemap. */
export async function encodeBasemapTile({ zoom, column, row }) {
  const layerIndexes = await loadLayerIndexes()
  const layerTiles = layerIndexes
    .map(([name, index]) => [name, index.getTile(zoom, column, row)])
    .filter(([, tile]) => tile !== null)
  return fromGeojsonVt(Object.fromEntries(layerTiles), TILE_OPTIONS)
}

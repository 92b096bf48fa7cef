const PALETTES_BY_STYLE_URL = {
  'mapbox://styles/mapbox/light-v11': { water: '#C3DAEA', land: '#F1F0EA', border: '#BFC2C7', label: '#858C96' },
  'mapbox://styles/mapbox/dark-v11': { water: '#0B1624', land: '#212830', border: '#454F5C', label: '#76818F' }
}

const SOURCE_ID = 'basemap'
const MAX_TILE_ZOOM = 10
// The population that a city needs for a label halves with each zoom level.
const MIN_POPULATION_BY_ZOOM = ['/', 24_000_000, ['^', 2, ['zoom']]]

export function buildEmptyStyle() {
  const tiles = [`${window.location.origin}/basemap/{z}/{x}/{y}`]
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { [SOURCE_ID]: { type: 'vector', tiles, maxzoom: MAX_TILE_ZOOM } },
    layers: []
  }
}

function buildLayer(sourceLayer, type, properties) {
  return { id: `basemap-${sourceLayer}`, type, source: SOURCE_ID, 'source-layer': sourceLayer, ...properties }
}

/** Returns the offline layers that stand in for a Mapbox style, or the layers of `styleJSON`. */
export function buildBasemapLayers({ styleURL, styleJSON }) {
  if (styleJSON) return JSON.parse(styleJSON).layers

  const palette = PALETTES_BY_STYLE_URL[styleURL]
  if (!palette) throw new RangeError(`styleURL must be Mapbox's light-v11 or dark-v11, received ${styleURL}`)

  return [
    { id: 'basemap-water', type: 'background', paint: { 'background-color': palette.water } },
    buildLayer('land', 'fill', { paint: { 'fill-color': palette.land } }),
    buildLayer('lakes', 'fill', { paint: { 'fill-color': palette.water } }),
    buildLayer('stateBorders', 'line', {
      minzoom: 3,
      paint: { 'line-color': palette.border, 'line-width': 0.6, 'line-dasharray': [4, 3] }
    }),
    buildLayer('countryBorders', 'line', { paint: { 'line-color': palette.border, 'line-width': 0.8 } }),
    buildLayer('cities', 'symbol', {
      minzoom: 2,
      filter: ['>=', ['get', 'population'], MIN_POPULATION_BY_ZOOM],
      layout: {
        'symbol-sort-key': ['-', ['get', 'population']],
        'text-field': ['get', 'name'],
        'text-font': ['Roboto-Regular'],
        'text-padding': 8,
        'text-size': ['step', ['get', 'population'], 11, 500_000, 13]
      },
      paint: { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1 }
    })
  ]
}

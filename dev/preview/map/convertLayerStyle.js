// Mapbox serves its fonts from the network.
const LABEL_FONTS = ['RobotoMono-Bold']

const SYMBOL_PAINT_PATTERN = /-(color|opacity|halo|translate)/
const SHAPE_LAYOUT_PATTERN = /^visibility$|-(cap|join|limit|sort-key)$/

function isLayoutProperty(layerType, name) {
  return layerType === 'symbol' ? !SYMBOL_PAINT_PATTERN.test(name) : SHAPE_LAYOUT_PATTERN.test(name)
}

/** Splits the camelCase `style` of an @rnmapbox/maps layer into the style specification's `layout` and `paint`. */
export function convertLayerStyle(layerType, style) {
  const layout = {}
  const paint = {}
  for (const [camelCaseName, value] of Object.entries(style)) {
    const name = camelCaseName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)
    const group = isLayoutProperty(layerType, name) ? layout : paint
    group[name] = value
  }
  if (layerType === 'symbol') layout['text-font'] = LABEL_FONTS
  return { layout, paint }
}

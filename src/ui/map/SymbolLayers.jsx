import { memo, useContext } from 'react'

import { MapStyleContext } from './mapContexts'
import { MAP_FONTS } from './mapFonts'
import { useTheme } from '../../styles'
import { SYMBOL_SIZE_PT } from '../../tools/collisionGrid'
import { useServices } from '../ServicesContext'
import { COURSE_ARROW_IMAGE_KEY, MUTED_SYMBOL_OPACITY, SYMBOL_IMAGE_SIZE_PT, SYMBOL_OVERLAY_STYLE } from '../symbols'

const ARROW_SIZE_PT = 14
const ARROW_DISTANCE_PT = 20
const LABEL_SIZE_PT = 11
const MUTED_LABEL_OPACITY = 0.7

const buildOpacity = mutedOpacity => ['case', ['get', 'isMuted'], mutedOpacity, 1]

const ARROW_STYLE = {
  iconImage: COURSE_ARROW_IMAGE_KEY,
  iconSize: ARROW_SIZE_PT / SYMBOL_IMAGE_SIZE_PT,
  // The offset is multiplied by iconSize and rotates with the image.
  iconOffset: [0, (-ARROW_DISTANCE_PT * SYMBOL_IMAGE_SIZE_PT) / ARROW_SIZE_PT],
  iconRotate: ['get', 'courseDeg'],
  iconRotationAlignment: 'map',
  iconAllowOverlap: true,
  iconIgnorePlacement: true
}

const IMAGE_STYLE = {
  iconImage: ['get', 'image'],
  iconSize: SYMBOL_SIZE_PT / SYMBOL_IMAGE_SIZE_PT,
  iconOpacity: buildOpacity(MUTED_SYMBOL_OPACITY),
  iconAllowOverlap: true,
  iconPadding: 0
}

const OVERLAY_STYLE = {
  textField: ['get', 'overlay'],
  textFont: MAP_FONTS,
  textSize: SYMBOL_SIZE_PT * SYMBOL_OVERLAY_STYLE.fontSizeRatio,
  textColor: SYMBOL_OVERLAY_STYLE.color,
  textHaloColor: SYMBOL_OVERLAY_STYLE.haloColor,
  textHaloWidth: 0.5,
  textOpacity: buildOpacity(MUTED_LABEL_OPACITY),
  textAllowOverlap: true,
  textIgnorePlacement: true
}

const createLabeledImageStyle = colors => ({
  ...IMAGE_STYLE,
  textField: ['get', 'id'],
  textFont: MAP_FONTS,
  textSize: LABEL_SIZE_PT,
  textAnchor: 'top',
  textOffset: [0, SYMBOL_SIZE_PT / 2 / LABEL_SIZE_PT],
  textLineHeight: 1,
  textOptional: true,
  textPadding: 1,
  textMaxWidth: 20,
  textColor: colors.onSurface,
  textHaloColor: colors.background,
  textHaloWidth: 1.5,
  textOpacity: buildOpacity(MUTED_LABEL_OPACITY),
  // A label is tested for collisions only against images that precede it, so sort from south to north.
  symbolSortKey: ['get', 'lat']
})

const ARROW_LAYER = { name: 'arrows', requiredProperty: 'courseDeg', style: ARROW_STYLE }

const LAYERS_WITHOUT_TEXT = [ARROW_LAYER, { name: 'images', requiredProperty: 'image', style: IMAGE_STYLE }]

const createLayersWithText = colors => [
  ARROW_LAYER,
  { name: 'labeledImages', requiredProperty: 'image', style: createLabeledImageStyle(colors) },
  { name: 'overlays', requiredProperty: 'overlay', style: OVERLAY_STYLE }
]

/** Draws the stations of the enclosing ShapeSource. One text without glyphs would keep the whole source from rendering. */
export const SymbolLayers = memo(function SymbolLayers({ sourceID }) {
  const { SymbolLayer } = useServices().map.components
  const { hasGlyphs } = useContext(MapStyleContext)
  const { colors } = useTheme()
  const layers = hasGlyphs ? createLayersWithText(colors) : LAYERS_WITHOUT_TEXT

  return layers.map(({ name, requiredProperty, style }) => (
    <SymbolLayer
      key={name}
      id={`${sourceID}-${name}`}
      sourceID={sourceID}
      filter={['has', requiredProperty]}
      style={style}
    />
  ))
})

export { MUTED_SYMBOL_OPACITY, StationSymbol, SYMBOL_OVERLAY_STYLE } from './StationSymbol'
export { SYMBOL_IMAGE_SIZE_PT, SYMBOL_IMAGES } from './symbolImages'
export { COURSE_ARROW_IMAGE_KEY, getSymbol, SELECTABLE_SYMBOLS } from './symbols'

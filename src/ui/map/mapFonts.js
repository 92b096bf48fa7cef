// All text shares one font stack, so its glyphs are in Mapbox's offline cache after the first label drawn online.
export const MAP_FONTS = ['Roboto Mono Bold', 'Arial Unicode MS Regular']

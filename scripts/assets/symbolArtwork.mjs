import materialDesignIcons from '@mdi/js'

// Every color has a contrast of at least 4.5:1 with the white lettering and overlay characters.
const COLORS = {
  amber: '#A66A00',
  black: '#22262B',
  blue: '#1565C0',
  brown: '#795548',
  gray: '#546E7A',
  green: '#2E7D32',
  indigo: '#303F9F',
  orange: '#D04500',
  pink: '#C2185B',
  purple: '#7B1FA2',
  red: '#D32F2F',
  teal: '#00796B'
}

// Path data on the 24-unit grid of Material Design Icons. The center is filled so that it can carry text.
const SHAPES = {
  boat: 'M2 7.5Q2 6 3.5 6H12Q19 6 23 12Q19 18 12 18H3.5Q2 18 2 16.5Z',
  buoy: 'M12 1.5a2.2 2.2 0 1 0 .01 0ZM10.2 7h3.6l.8 3.5H9.4ZM9.1 12h5.8l.8 3.5H19l-1 3H6l-1-3h3.3ZM2 20q2.5 1.2 5 0q2.5 1.2 5 0q2.5 1.2 5 0q2.5 1.2 5 0v2q-2.5 1.2-5 0q-2.5 1.2-5 0q-2.5 1.2-5 0q-2.5 1.2-5 0Z',
  car: 'M4 6H15l.5-1.5H17L16.8 6H19Q23 6 23 12T19 18H16.8l.2 1.5H15.5L15 18H4Q1 18 1 12T4 6ZM16.6 8.5q.7 3.5 0 7l2.3 .9q1.3-4.4 0-8.8ZM6 8.6L4.2 8q-.9 4 0 8L6 15.4q-.5-3.4 0-6.8Z',
  circle: 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0Z',
  diamond: 'M10.6 1.6a2 2 0 0 1 2.8 0l9 9a2 2 0 0 1 0 2.8l-9 9a2 2 0 0 1-2.8 0l-9-9a2 2 0 0 1 0-2.8Z',
  dot: 'M6.3 12a5.7 5.7 0 1 0 11.4 0a5.7 5.7 0 1 0-11.4 0Z',
  house: 'M12 1.5L23 11H20V20.5H4V11H1Z',
  houseWithBeam:
    'M12 8.5L21 16H18.5V22.5H13.8V17.5H10.2V22.5H5.5V16H3ZM4.5 1H6V3.3H8V1.4H9.5V3.3H14.5V1.8H16V3.3H18V2.2H19.5V5.8H18V4.7H16V6.2H14.5V4.7H12.7V9.1L12 8.5L11.3 9.1V4.7H9.5V6.6H8V4.7H6V7H4.5Z',
  radio:
    'M6 1.5a1 1 0 0 1 2 0V5.5H14V3.5H17V5.5a1.5 1.5 0 0 1 1.5 1.5V15L17.5 17V21a1.5 1.5 0 0 1-1.5 1.5H8A1.5 1.5 0 0 1 6.5 21V17L5.5 15V7L6 5.8ZM8 8H16V12.5H8ZM9 15H15V16.2H9ZM9 18H15V19.2H9Z',
  square: 'M5.5 2.5h13a3 3 0 0 1 3 3v13a3 3 0 0 1-3 3h-13a3 3 0 0 1-3-3v-13a3 3 0 0 1 3-3Z',
  star: 'M12 .5L15.5 5.9L22 6.25L19 12L22 17.75L15.5 18.1L12 23.5L8.5 18.1L2 17.75L5 12L2 6.25L8.5 5.9Z',
  triangle: 'M10.7 1.3a1.5 1.5 0 0 1 2.6 0L23 17.8a1.5 1.5 0 0 1-1.3 2.2H2.3A1.5 1.5 0 0 1 1 17.8Z'
}

const FONT_SIZE_BY_TEXT_LENGTH = { 1: 11.5, 2: 9, 3: 7.5 }
const ROBOTO_CAP_HEIGHT_EM = 0.711

function drawText(text) {
  const fontSize = FONT_SIZE_BY_TEXT_LENGTH[text.length]
  const baseline = 12 + (fontSize * ROBOTO_CAP_HEIGHT_EM) / 2
  return `<text x="12" y="${baseline}" font-size="${fontSize}" text-anchor="middle" fill="#FFF">${text}</text>`
}

// Filling each subpath on its own also fills the glyph's holes, so the map never shows through a window or a wheel.
// The added Z closes the outline of glyphs whose subpaths are open.
function drawSilhouette(pathData) {
  return pathData
    .split(/(?=M)/)
    .map(subpathData => `<path d="${subpathData}Z"/>`)
    .join('')
}

function drawOutlined(silhouette, foreground) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-2 -2 28 28">
    <filter id="shadow" filterUnits="userSpaceOnUse" x="-2" y="-2" width="28" height="28">
      <feDropShadow dx="0" dy="0.3" stdDeviation="0.35" flood-opacity="0.45"/>
    </filter>
    <g fill="#FFF" stroke="#FFF" stroke-width="2.2" stroke-linejoin="round" filter="url(#shadow)">${silhouette}</g>
    ${foreground}
  </svg>`
}

function resolveArtwork({ key, color, glyph, shape }) {
  const pathData = glyph ? materialDesignIcons[glyph] : SHAPES[shape]
  if (!pathData) throw new RangeError(`Symbol ${key} has an unknown glyph or shape: ${glyph ?? shape}`)
  if (!COLORS[color]) throw new RangeError(`Symbol ${key} has an unknown color: ${color}`)
  return { pathData, fill: COLORS[color] }
}

/** Returns the SVG of one entry of symbolDefinitions.json. */
export function drawSymbol(definition) {
  const { pathData, fill } = resolveArtwork(definition)
  const lettering = definition.text ? drawText(definition.text) : ''
  return drawOutlined(
    drawSilhouette(pathData),
    `<path d="${pathData}" fill="${fill}" fill-rule="evenodd"/>${lettering}`
  )
}

/** Returns the SVG of a symbol with a solid center, on which an overlay character is legible. */
export function drawOverlayBase(definition) {
  const { pathData, fill } = resolveArtwork(definition)
  const silhouette = drawSilhouette(pathData + SHAPES.dot)
  return drawOutlined(silhouette, `<g fill="${fill}">${silhouette}</g>`)
}

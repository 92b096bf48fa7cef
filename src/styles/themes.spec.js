import { MD3LightTheme } from 'react-native-paper'

import { THEMES } from './themes'
import { COLORS_BY_TONE } from '../ui/tones'

const MIN_TEXT_CONTRAST = 4.5
const SURFACES = ['background', 'surface', 'surfaceVariant']
const SURFACE_TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceDisabled',
  'primary',
  'tertiary',
  'success',
  'error'
]
const COLOR_PAIRS = [
  ...SURFACES.flatMap(surface => SURFACE_TEXT_COLORS.map(textColor => [textColor, surface])),
  ...Object.values(COLORS_BY_TONE).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onTertiary', 'tertiary'],
  ['onError', 'error'],
  ['onHeader', 'header'],
  ['onHeaderVariant', 'header'],
  ['onSurfaceDisabled', 'surfaceDisabled'],
  ['primary', 'primaryContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface']
]

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(['light', 'dark'])('%s theme', themeName => {
  const { colors } = THEMES[themeName]

  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  it('defines every react-native-paper colour', () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)))
  })
})

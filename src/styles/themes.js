import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { DARK_COLORS, LIGHT_COLORS } from './colors'
import { FONT_FAMILIES } from './typography'

const LIGHT_FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.22)'
// A shadow is barely visible on the dark map, so the first layer draws a light outline.
const DARK_FLOATING_SHADOW = '0 0 0 1px rgba(190, 208, 235, 0.26), 0 3px 12px rgba(0, 0, 0, 0.6)'

function replaceFontFamilies(paperFonts) {
  const entries = Object.entries(paperFonts).map(([variant, font]) => {
    const fontFamily = font.fontWeight === '500' ? FONT_FAMILIES.medium : FONT_FAMILIES.regular
    return [variant, { ...font, fontFamily, fontWeight: 'normal', letterSpacing: 0 }]
  })
  return Object.fromEntries(entries)
}

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    colors,
    fonts: replaceFontFamilies(paperTheme.fonts),
    space: 8,
    sizes: { margin: 16, touchTarget: 48, rowHeight: 64, cardRadius: 16, sheetRadius: 24, maxContentWidth: 680 },
    floatingShadow: paperTheme.dark ? DARK_FLOATING_SHADOW : LIGHT_FLOATING_SHADOW
  }
}

export const THEMES = { light: createTheme(MD3LightTheme, LIGHT_COLORS), dark: createTheme(MD3DarkTheme, DARK_COLORS) }

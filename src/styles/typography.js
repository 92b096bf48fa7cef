// Each weight is a family of its own, because Android selects a bundled font by file name and ignores fontWeight.
export const FONT_FAMILIES = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  mono: 'RobotoMono-Regular',
  monoBold: 'RobotoMono-Bold',
  slab: 'RobotoSlab-SemiBold'
}

const defineVariant = (family, fontSize, lineHeight) => ({ fontFamily: FONT_FAMILIES[family], fontSize, lineHeight })

export const TEXT_VARIANTS = {
  headline: defineVariant('slab', 26, 34),
  title: defineVariant('slab', 21, 28),
  section: defineVariant('slab', 16, 22),
  body: defineVariant('regular', 16, 22),
  bodyStrong: defineVariant('medium', 16, 22),
  button: defineVariant('medium', 15, 20),
  secondary: defineVariant('regular', 14, 20),
  label: defineVariant('medium', 13, 18),
  caption: defineVariant('regular', 12, 16),
  // No line height, because iOS does not reduce it together with the font under adjustsFontSizeToFit.
  tab: defineVariant('medium', 12),
  callsign: defineVariant('monoBold', 16, 22),
  callsignSmall: defineVariant('monoBold', 13, 18),
  callsignLarge: defineVariant('monoBold', 22, 28),
  measurement: defineVariant('monoBold', 20, 26),
  measurementLarge: defineVariant('monoBold', 36, 44),
  packet: defineVariant('mono', 12, 17)
}

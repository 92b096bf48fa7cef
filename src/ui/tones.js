/** Theme colour names for the status tones of chips and banners. */
export const COLORS_BY_TONE = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  info: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'tertiaryContainer', foreground: 'onTertiaryContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  inactive: { background: 'surfaceDisabled', foreground: 'onSurfaceVariant' }
}

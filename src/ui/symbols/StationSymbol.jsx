import { memo, useMemo } from 'react'
import { Image, StyleSheet, Text, View } from 'react-native'

import { SYMBOL_IMAGES } from './symbolImages'
import { getSymbol } from './symbols'
import { FONT_FAMILIES } from '../../styles'

/** Overlay style, shared with the map's text layer. It belongs to the artwork and is the same in both themes. */
export const SYMBOL_OVERLAY_STYLE = { color: '#FFFFFF', haloColor: '#22262B', fontSizeRatio: 0.4 }

export const MUTED_SYMBOL_OPACITY = 0.45

/** Decorative: the surrounding row or header names the station for screen readers. */
export const StationSymbol = memo(function StationSymbol({ symbolTable, symbolCode, size = 36, isMuted = false }) {
  const { imageKey, overlay } = getSymbol(symbolTable, symbolCode)
  const styles = useMemo(() => createStyles(size, isMuted), [size, isMuted])

  return (
    <View aria-hidden style={styles.container}>
      <Image source={SYMBOL_IMAGES[imageKey]} fadeDuration={0} accessibilityIgnoresInvertColors style={styles.image} />
      {overlay && (
        <Text allowFontScaling={false} style={styles.overlay}>
          {overlay}
        </Text>
      )}
    </View>
  )
})

function createStyles(size, isMuted) {
  return StyleSheet.create({
    container: {
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      opacity: isMuted ? MUTED_SYMBOL_OPACITY : 1
    },
    image: { position: 'absolute', width: size, height: size },
    overlay: {
      width: size,
      color: SYMBOL_OVERLAY_STYLE.color,
      fontFamily: FONT_FAMILIES.bold,
      fontSize: size * SYMBOL_OVERLAY_STYLE.fontSizeRatio,
      includeFontPadding: false,
      textAlign: 'center',
      textShadowColor: SYMBOL_OVERLAY_STYLE.haloColor,
      textShadowOffset: { width: 0, height: 0 },
      textShadowRadius: 2
    }
  })
}

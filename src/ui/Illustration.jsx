import { useWindowDimensions, View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { StationSymbol } from './symbols'

const MIN_SIZE_PT = 96
// The height of the bars and the text around an illustration, at the default font scale.
const RESERVED_HEIGHT_PT = 480

// Diameters and offsets are fractions of the illustration's size.
const RINGS = [
  { diameter: 1, opacity: 0.3 },
  { diameter: 0.75, opacity: 0.55 },
  { diameter: 0.5, opacity: 1 }
]
const SYMBOLS = [
  { symbolCode: '>', left: 0.04, top: 0.18 },
  { symbolCode: 'O', left: 0.77, top: 0.07 },
  { symbolCode: '_', left: 0.73, top: 0.79 }
]

/** An icon inside concentric range rings with three station symbols. */
export function Illustration({ icon, maxSize = 200 }) {
  const styles = useStyles(createStyles)
  const { height, fontScale } = useWindowDimensions()
  const size = Math.max(MIN_SIZE_PT, Math.min(maxSize, height - RESERVED_HEIGHT_PT * fontScale))
  return (
    <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
      {RINGS.map(({ diameter, opacity }) => (
        <View key={diameter} style={[styles.ring, { width: size * diameter, borderRadius: size, opacity }]} />
      ))}
      <Icon name={icon} size={size * 0.24} color="primary" />
      {SYMBOLS.map(({ symbolCode, left, top }) => (
        <View key={symbolCode} style={[styles.symbol, { left: size * left, top: size * top }]}>
          <StationSymbol symbolTable="/" symbolCode={symbolCode} size={size * 0.17} />
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  illustration: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', aspectRatio: 1, backgroundColor: colors.primaryContainer },
  symbol: { position: 'absolute' }
})

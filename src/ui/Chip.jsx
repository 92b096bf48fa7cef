import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Callsign } from './Callsign'
import { Icon } from './Icon'
import { Text } from './Text'
import { COLORS_BY_TONE } from './tones'
import { Touchable } from './Touchable'

// Extends the 32-point chip to a 48-point touch target.
const HIT_SLOP = { top: 8, bottom: 8 }

/** Pass `label`, or `stationId` for a callsign. It is a button if `onPress` is given. */
export function Chip({ label, stationId, icon, tone = 'neutral', ...containerProps }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { background, foreground } = COLORS_BY_TONE[tone]
  const Container = containerProps.onPress ? Touchable : View
  return (
    <Container
      accessible
      hitSlop={HIT_SLOP}
      style={[styles.chip, { backgroundColor: colors[background] }]}
      {...containerProps}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      {stationId ? (
        <Callsign stationId={stationId} variant="callsignSmall" color={foreground} />
      ) : (
        <Text variant="label" color={foreground} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      )}
    </Container>
  )
}

const createStyles = ({ space }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 0.75,
    maxWidth: '100%',
    minHeight: space * 4,
    paddingHorizontal: space * 1.5,
    paddingVertical: space / 2,
    borderRadius: space * 2
  },
  label: { flexShrink: 1 }
})

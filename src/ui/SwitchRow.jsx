import { View } from 'react-native'

import { useStyles } from '../styles'
import { ListRow } from './ListRow'

export function SwitchRow({ isChecked, onChange, ...rowProps }) {
  const styles = useStyles(createStyles)
  const indicator = (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <View style={isChecked ? styles.checkedThumb : styles.thumb} />
    </View>
  )
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      trailing={indicator}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  )
}

// The dimensions of a Material 3 switch, which neither React Native nor Paper draws.
const createStyles = ({ colors }) => ({
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 16, height: 16, margin: 6, borderRadius: 8, backgroundColor: colors.outline },
  checkedThumb: { width: 24, height: 24, margin: 2, borderRadius: 12, backgroundColor: colors.onPrimary }
})

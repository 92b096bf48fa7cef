import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../store/beacon'
import { useStyles } from '../../styles'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { BeaconWarnings } from './BeaconWarnings'
import { LastBeaconText } from './LastBeaconText'
import { useActivityText } from './useActivityText'

const ICON_PROPS_BY_ACTIVITY = {
  blocked: { name: 'alert-circle-outline', color: 'error' },
  off: { name: 'access-point-off' },
  ready: { name: 'access-point' },
  locating: { name: 'crosshairs-gps' },
  noFix: { name: 'crosshairs-question', color: 'error' },
  sending: { name: 'access-point', color: 'tertiary' },
  offline: { name: 'cloud-off-outline' },
  privacyZone: { name: 'shield-home-outline', color: 'primary' },
  scheduled: { name: 'access-point', color: 'tertiary' }
}

/** What beaconing is doing, what it sent last, and whatever needs the user's attention. */
export function BeaconStatus() {
  const styles = useStyles(createStyles)
  const { activity, lastSentBeacon } = useSelector(selectBeaconStatus)
  const { title } = useActivityText()
  return (
    <>
      <View accessible style={styles.summary}>
        <Icon size={28} {...ICON_PROPS_BY_ACTIVITY[activity]} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <LastBeaconText beacon={lastSentBeacon} />
        </View>
      </View>
      <BeaconWarnings />
    </>
  )
}

const createStyles = ({ space }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  texts: { flex: 1 }
})

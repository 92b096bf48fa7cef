import { useStyles } from '../../../styles'
import { StatusCard } from '../../../ui'

/** Replaces the device list when a scan cannot start or has no results. */
export function ScanStatusCard(cardProps) {
  const styles = useStyles(createStyles)
  return <StatusCard style={styles.card} {...cardProps} />
}

const createStyles = ({ space, sizes }) => ({
  card: { marginTop: space, marginHorizontal: sizes.margin }
})

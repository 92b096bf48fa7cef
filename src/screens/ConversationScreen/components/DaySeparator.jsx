import { useStyles } from '../../../styles'
import { Text, useFormatters, useServerNow } from '../../../ui'

export function DaySeparator({ timestamp }) {
  const styles = useStyles(createStyles)
  const { formatDay } = useFormatters()
  const now = useServerNow()
  return (
    <Text role="heading" variant="caption" color="onSurfaceVariant" style={styles.separator}>
      {formatDay(timestamp, now)}
    </Text>
  )
}

const createStyles = ({ space }) => ({
  separator: { alignSelf: 'center', paddingVertical: space }
})

import { useFormatters } from '../hooks/useFormatters'
import { useServerNow } from '../hooks/useNow'
import { Text } from '../Text'

export function StationAge({ lastHeardAt }) {
  const { formatShortRelativeTime } = useFormatters()
  const now = useServerNow()
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {formatShortRelativeTime(lastHeardAt, now)}
    </Text>
  )
}

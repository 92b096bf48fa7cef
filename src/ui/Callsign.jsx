import { Text } from './Text'
import { spellCallsign } from '../tools/spellCallsign'

export function Callsign({ stationId, variant = 'callsign', ...textProps }) {
  return (
    <Text variant={variant} aria-label={spellCallsign(stationId)} numberOfLines={1} {...textProps}>
      {stationId}
    </Text>
  )
}

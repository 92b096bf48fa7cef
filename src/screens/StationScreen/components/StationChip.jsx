import { useNavigation } from '@react-navigation/native'
import { normalizeStationId } from '@widepath/aprs'

import { Chip } from '../../../ui'

/** Opens the page of `stationId`, which can be written as it was transmitted. */
export function StationChip({ stationId, ...chipProps }) {
  const navigation = useNavigation()
  const handlePress = () => navigation.push('Station', { stationId: normalizeStationId(stationId) })
  return <Chip stationId={stationId} onPress={handlePress} {...chipProps} />
}

import { View } from 'react-native'

import { ICON_BY_SERVICE_ID } from './aprsServices'
import { usePeerStation } from './usePeerStation'
import { useStyles } from '../../styles'
import { Icon } from '../Icon'
import { StationSymbol } from '../symbols'

/** The icon of a service, the symbol of a station whose position is known, or a generic radio. */
export function PeerAvatar({ peer }) {
  const styles = useStyles(createStyles)
  const station = usePeerStation(peer)
  const serviceIcon = ICON_BY_SERVICE_ID.get(peer)
  return (
    <View style={styles.avatar}>
      {station?.symbolCode && !serviceIcon ? (
        <StationSymbol symbolTable={station.symbolTable} symbolCode={station.symbolCode} size={32} />
      ) : (
        <Icon name={serviceIcon ?? 'radio-handheld'} color="primary" />
      )}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space * 5.5,
    height: space * 5.5,
    borderRadius: space * 3,
    backgroundColor: colors.primaryContainer
  }
})

import { Callsign, ListRow } from '../../../ui'
import { PeerAvatar, usePeerDescription } from '../../../ui/messages'

export function PeerRow({ peer, onSelect }) {
  const description = usePeerDescription(peer)
  return (
    <ListRow
      leading={<PeerAvatar peer={peer} />}
      title={<Callsign stationId={peer} />}
      description={description}
      trailing={null}
      onPress={() => onSelect(peer)}
    />
  )
}

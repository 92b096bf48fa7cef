import { normalizeStationId } from '@widepath/aprs'
import { useTranslation } from 'react-i18next'

import { spellCallsign } from '../../../tools/spellCallsign'
import { Callsign, ListRow, Section } from '../../../ui'
import { PeerAvatar } from '../../../ui/messages'
import { StationRow } from '../../../ui/stations'
import { useSuggestions } from '../useSuggestions'

/** `onSelect` receives a suggested id; `onSubmit` is called for the typed one. */
export function Suggestions({ typedText, onSelect, onSubmit }) {
  const { t } = useTranslation()
  const query = normalizeStationId(typedText)
  const { recentIds, nearbyIds, serviceIds } = useSuggestions(query)

  const renderPeerRow = (peer, description) => (
    <ListRow
      key={peer}
      leading={<PeerAvatar peer={peer} />}
      title={<Callsign stationId={peer} />}
      description={description}
      trailing={null}
      onPress={() => onSelect(peer)}
    />
  )

  return (
    <>
      {query !== '' && (
        <ListRow
          aria-label={t('messages.recipient.writeTo', { peer: spellCallsign(query) })}
          icon="message-plus-outline"
          title={t('messages.recipient.writeTo', { peer: query })}
          onPress={onSubmit}
        />
      )}
      {recentIds.length > 0 && (
        <Section title={t('messages.recipient.recent')}>{recentIds.map(id => renderPeerRow(id))}</Section>
      )}
      {nearbyIds.length > 0 && (
        <Section title={t('messages.recipient.nearby')}>
          {nearbyIds.map(id => (
            <StationRow key={id} stationId={id} onPress={onSelect} />
          ))}
        </Section>
      )}
      {serviceIds.length > 0 && (
        <Section title={t('messages.recipient.services')}>
          {serviceIds.map(id => renderPeerRow(id, t(`messages.services.${id}`)))}
        </Section>
      )}
    </>
  )
}

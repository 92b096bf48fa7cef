import { normalizeStationId } from '@widepath/aprs'
import { useTranslation } from 'react-i18next'

import { PeerRow } from './PeerRow'
import { spellCallsign } from '../../../tools/spellCallsign'
import { ListRow, Section } from '../../../ui'
import { useSuggestions } from '../useSuggestions'

/** `onSelect` receives a suggested id; `onSubmit` is called for the typed one. */
export function Suggestions({ typedText, onSelect, onSubmit }) {
  const { t } = useTranslation()
  const query = normalizeStationId(typedText)
  const { recentIds, nearbyIds, serviceIds } = useSuggestions(query)

  const renderSection = (title, peers) =>
    peers.length > 0 && (
      <Section title={title}>
        {peers.map(peer => (
          <PeerRow key={peer} peer={peer} onSelect={onSelect} />
        ))}
      </Section>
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
      {renderSection(t('messages.recipient.recent'), recentIds)}
      {renderSection(t('messages.recipient.nearby'), nearbyIds)}
      {renderSection(t('messages.recipient.services'), serviceIds)}
    </>
  )
}

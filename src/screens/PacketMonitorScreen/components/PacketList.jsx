import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { PacketRow } from './PacketRow'
import { MAX_MONITOR_ENTRY_COUNT } from '../../../store/tnc'
import { FIXED_SCROLL_OFFSET, ListRow } from '../../../ui'

const getEntryKey = entry => String(entry.id)
const renderEntry = ({ item }) => <PacketRow entry={item} />

export function PacketList({ entries }) {
  const { t } = useTranslation()
  const limitNote = <ListRow icon="history" description={t('monitor.limitNote', { limit: MAX_MONITOR_ENTRY_COUNT })} />
  return (
    <FlashList
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      ListFooterComponent={entries.length === MAX_MONITOR_ENTRY_COUNT ? limitNote : null}
    />
  )
}

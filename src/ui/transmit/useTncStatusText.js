import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPacketCounts, selectTncKind, selectTncLink } from '../../store/tnc'
import { useFormatters } from '../hooks/useFormatters'

/** Returns a one-line status such as "Connected · 128 in, 6 out". */
export function useTncStatusText() {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const kind = useSelector(selectTncKind)
  const { status } = useSelector(selectTncLink)
  const counts = useSelector(selectPacketCounts)

  if (kind === null) return t('radio.status.notSetUp')
  if (status !== 'connected') return t(`radio.status.${status}`)
  return t('radio.status.connectedWithCounts', { inCount: formatNumber(counts.in), outCount: formatNumber(counts.out) })
}

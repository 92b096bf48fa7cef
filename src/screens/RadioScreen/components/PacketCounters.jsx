import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTncConnected, selectLastHeardAt, selectPacketCounts } from '../../../store/tnc'
import { Measurement, MeasurementGrid, useFormatters } from '../../../ui'

export function PacketCounters() {
  const { t } = useTranslation()
  const { formatNumber, formatTime } = useFormatters()
  const isConnected = useSelector(selectIsTncConnected)
  const counts = useSelector(selectPacketCounts)
  const lastHeardAt = useSelector(selectLastHeardAt)

  if (!isConnected && counts.in + counts.out === 0) return null
  return (
    <MeasurementGrid>
      <Measurement label={t('radio.link.packetsIn')} value={formatNumber(counts.in)} />
      <Measurement label={t('radio.link.packetsOut')} value={formatNumber(counts.out)} />
      {lastHeardAt !== null && <Measurement label={t('radio.link.lastHeard')} value={formatTime(lastHeardAt)} />}
    </MeasurementGrid>
  )
}

import { useTranslation } from 'react-i18next'

import { FloatingChip } from '../../../ui/map'
import { useGpsStatus } from '../useGpsStatus'

/** Says "Recording" only while points can be recorded, and otherwise names the reason. */
export function StateChip({ isPaused }) {
  const { t } = useTranslation()
  const { status, icon, tone } = useGpsStatus()
  if (isPaused) return <FloatingChip icon="pause" label={t('tracks.states.paused')} />
  if (status !== 'good') return <FloatingChip icon={icon} tone={tone} label={t(`tracks.gps.${status}.title`)} />
  return <FloatingChip icon="record-circle" tone="warning" label={t('tracks.states.recording')} />
}

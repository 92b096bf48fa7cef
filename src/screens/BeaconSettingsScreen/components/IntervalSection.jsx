import { SECOND_MS } from '@widepath/domain'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { OptionRow, Section, useFormatters } from '../../../ui'

const INTERVALS_SEC = [30, 60, 120, 180, 300, 600, 900, 1200, 1800, 3600]
const MIN_CUSTOMARY_RF_INTERVAL_SEC = 60

export function IntervalSection() {
  const { t } = useTranslation()
  const { formatDuration } = useFormatters()
  const { value, onChange } = useController({ name: 'intervalSec' }).field
  const options = INTERVALS_SEC.map(intervalSec => ({
    value: intervalSec,
    label: t('beaconSettings.intervalSummary', { interval: formatDuration(intervalSec * SECOND_MS) }),
    description: intervalSec < MIN_CUSTOMARY_RF_INTERVAL_SEC ? t('beaconSettings.busyChannel') : null
  }))
  return (
    <Section title={t('beaconSettings.fixedInterval')}>
      <OptionRow
        icon="timer-outline"
        title={t('beaconSettings.interval')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Section>
  )
}

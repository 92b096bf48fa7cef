import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AMBIGUITY_CELL_SIZES_M } from '../../../tools/beaconPosition'
import { OptionRow, Section, useFormatters } from '../../../ui'

export function PrecisionSection() {
  const { t } = useTranslation()
  const { formatMeasurement } = useFormatters()
  const { value, onChange } = useController({ name: 'ambiguityDigitCount' }).field

  function buildOption(cellSizeM, digitCount) {
    if (digitCount === 0) return { value: digitCount, label: t('beaconSettings.exactPosition') }
    return {
      value: digitCount,
      label: t('beaconSettings.ambiguousPosition', { size: formatMeasurement('distanceM', cellSizeM) }),
      description: t('beaconSettings.hiddenDigits', { count: digitCount })
    }
  }

  return (
    <Section title={t('beaconSettings.allBeacons')}>
      <OptionRow
        icon="blur"
        title={t('beaconSettings.precision')}
        options={AMBIGUITY_CELL_SIZES_M.map(buildOption)}
        value={value}
        onChange={onChange}
      />
    </Section>
  )
}

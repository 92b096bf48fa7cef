import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { SmartFieldGroup } from './SmartFieldGroup'
import { selectUnits } from '../../../store/settings'
import { SMART_PRESETS } from '../../../tools/smartBeaconing'
import { Section, SegmentedControl, Text, useFormatters } from '../../../ui'
import { findDisplayedPresetName, formatSmartFields } from '../beaconSettingsForm'

export function SmartSection() {
  const { t } = useTranslation()
  const { setValue, clearErrors } = useFormContext()
  const units = useSelector(selectUnits)
  const displayedPresetName = findDisplayedPresetName(useWatch(), units)
  const speedUnit = useFormatters().getUnitLabel('speedKmh')
  const rateUnit = t('beaconSettings.secondsUnit')

  function applyPreset(presetName) {
    const textByField = formatSmartFields(SMART_PRESETS[presetName], units)
    Object.entries(textByField).forEach(([name, text]) => setValue(name, text, { shouldDirty: true }))
    clearErrors()
  }

  return (
    <Section title={t('beaconSettings.smart')} isPadded>
      <Text variant="secondary" color="onSurfaceVariant">
        {t('beaconSettings.smartDescription')}
      </Text>
      <SegmentedControl
        label={t('beaconSettings.preset')}
        options={Object.keys(SMART_PRESETS).map(value => ({ value, label: t(`beaconSettings.presets.${value}`) }))}
        value={displayedPresetName}
        onChange={applyPreset}
      />
      <SmartFieldGroup
        unitByField={{ smartFastKmh: speedUnit, smartFastRateSec: rateUnit }}
        description={t('beaconSettings.fastHint')}
      />
      <SmartFieldGroup
        unitByField={{ smartSlowKmh: speedUnit, smartSlowRateSec: rateUnit }}
        description={t('beaconSettings.slowHint')}
      />
      <SmartFieldGroup unitByField={{ turnAngleDeg: '°' }} description={t('beaconSettings.turnHint')} />
    </Section>
  )
}

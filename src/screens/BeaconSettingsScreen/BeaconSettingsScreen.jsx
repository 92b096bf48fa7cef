import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { BEACON_SETTINGS_SCHEMA, buildProfileChanges, formatSmartFields } from './beaconSettingsForm'
import { IntervalSection } from './components/IntervalSection'
import { PrecisionSection } from './components/PrecisionSection'
import { SmartSection } from './components/SmartSection'
import { selectProfile, updateProfile } from '../../store/profile'
import { selectUnits } from '../../store/settings'
import { FormScreen } from '../../ui/forms'

export function BeaconSettingsScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  const units = useSelector(selectUnits)
  const { beaconMode, intervalSec, ambiguityDigitCount } = profile
  const form = useForm({
    resolver: valibotResolver(BEACON_SETTINGS_SCHEMA),
    defaultValues: { ...formatSmartFields(profile, units), intervalSec, ambiguityDigitCount },
    mode: 'onTouched'
  })
  const saveSettings = formValues => dispatch(updateProfile(buildProfileChanges(formValues, units)))

  return (
    <FormScreen title={t('beaconSettings.title')} form={form} onSave={saveSettings}>
      {beaconMode === 'interval' && <IntervalSection />}
      <SmartSection />
      {beaconMode !== 'interval' && <IntervalSection />}
      <PrecisionSection />
    </FormScreen>
  )
}

import { valibotResolver } from '@hookform/resolvers/valibot'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { BEACON_SETTINGS_SCHEMA, buildProfileChanges, formatSmartFields } from './beaconSettingsForm'
import { IntervalSection } from './components/IntervalSection'
import { PrecisionSection } from './components/PrecisionSection'
import { SmartSection } from './components/SmartSection'
import { selectProfile, updateProfile } from '../../store/profile'
import { selectUnits } from '../../store/settings'
import { Button, ConfirmDialog, Screen, ScrollContent } from '../../ui'
import { FormFooter, useDiscardConfirmation } from '../../ui/forms'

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
  const { closeScreen, discardDialogProps } = useDiscardConfirmation(form.formState.isDirty)

  function saveSettings(formValues) {
    dispatch(updateProfile(buildProfileChanges(formValues, units)))
    closeScreen()
  }

  return (
    <Screen title={t('beaconSettings.title')}>
      <FormProvider {...form}>
        <ScrollContent>
          {beaconMode === 'interval' && <IntervalSection />}
          <SmartSection />
          {beaconMode !== 'interval' && <IntervalSection />}
          <PrecisionSection />
        </ScrollContent>
      </FormProvider>
      <FormFooter>
        <Button label={t('common.save')} onPress={form.handleSubmit(saveSettings)} />
      </FormFooter>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  )
}

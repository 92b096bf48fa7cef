import { valibotResolver } from '@hookform/resolvers/valibot'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AppearanceFields } from './components/AppearanceFields'
import { BeaconPreview } from './components/BeaconPreview'
import { CallsignFields } from './components/CallsignFields'
import { LicenseRow } from './components/LicenseRow'
import { PasscodeField } from './components/PasscodeField'
import { buildFormValues, IDENTITY_SCHEMA } from './identityForm'
import { removeIdentity, saveIdentity, selectProfile } from '../../store/profile'
import { Button, ConfirmDialog, Screen, ScrollContent, Section } from '../../ui'
import { FormFooter, RemoveButton, useDiscardConfirmation } from '../../ui/forms'

export function IdentityScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  const form = useForm({
    resolver: valibotResolver(IDENTITY_SCHEMA),
    defaultValues: buildFormValues(profile),
    mode: 'onTouched'
  })
  const { closeScreen, discardDialogProps } = useDiscardConfirmation(form.formState.isDirty)

  function dispatchAndClose(action) {
    dispatch(action)
    closeScreen()
  }

  return (
    <Screen title={t('identity.title')}>
      <FormProvider {...form}>
        <ScrollContent>
          <CallsignFields />
          <PasscodeField />
          <LicenseRow />
          <Section title={t('identity.appearance')}>
            <AppearanceFields />
          </Section>
          <Section title={t('identity.preview')} isPadded>
            <BeaconPreview />
            {profile.callsign !== null && (
              <RemoveButton
                label={t('identity.remove')}
                title={t('identity.removeTitle')}
                description={t('identity.removeDescription')}
                onConfirm={() => dispatchAndClose(removeIdentity())}
              />
            )}
          </Section>
        </ScrollContent>
      </FormProvider>
      <FormFooter>
        <Button
          label={t('common.save')}
          onPress={form.handleSubmit(values => dispatchAndClose(saveIdentity(values)))}
        />
      </FormFooter>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  )
}

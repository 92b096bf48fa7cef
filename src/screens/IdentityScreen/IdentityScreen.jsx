import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AppearanceFields } from './components/AppearanceFields'
import { BeaconPreview } from './components/BeaconPreview'
import { CallsignFields } from './components/CallsignFields'
import { LicenseRow } from './components/LicenseRow'
import { PasscodeField } from './components/PasscodeField'
import { buildFormValues, IDENTITY_SCHEMA } from './identityForm'
import { removeIdentity, saveIdentity, selectProfile } from '../../store/profile'
import { Section } from '../../ui'
import { FormScreen } from '../../ui/forms'

export function IdentityScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  const form = useForm({
    resolver: valibotResolver(IDENTITY_SCHEMA),
    defaultValues: buildFormValues(profile),
    mode: 'onTouched'
  })
  const removal = {
    label: t('identity.remove'),
    title: t('identity.removeTitle'),
    description: t('identity.removeDescription'),
    onConfirm: () => dispatch(removeIdentity())
  }

  return (
    <FormScreen
      title={t('identity.title')}
      form={form}
      removal={profile.callsign ? removal : null}
      onSave={values => dispatch(saveIdentity(values))}
    >
      <CallsignFields />
      <PasscodeField />
      <LicenseRow />
      <Section title={t('identity.appearance')}>
        <AppearanceFields />
      </Section>
      <Section title={t('identity.preview')} isPadded>
        <BeaconPreview />
      </Section>
    </FormScreen>
  )
}

import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from './FormField'
import { Dialog } from '../Dialog'

/** A dialog that edits one `field` (FormField props) of `form`. Dismissing it keeps the typed text. */
export function FormDialog({ form, field, onSave, onDismiss, ...dialogProps }) {
  const { t } = useTranslation()
  const submitForm = form.handleSubmit(values => {
    onDismiss()
    onSave(values)
  })
  const actions = [
    { label: t('common.cancel'), onPress: onDismiss },
    { label: t('common.save'), onPress: submitForm }
  ]
  return (
    <Dialog actions={actions} onDismiss={onDismiss} {...dialogProps}>
      <FormProvider {...form}>
        <FormField {...field} onSubmitEditing={submitForm} />
      </FormProvider>
    </Dialog>
  )
}

import { valibotResolver } from '@hookform/resolvers/valibot'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { maxLength, nonEmpty, object, pipe, string, trim } from 'valibot'

import { Dialog } from '../Dialog'
import { TextField } from '../TextField'

const MAX_NAME_LENGTH = 80
const NAME_SCHEMA = object({ name: pipe(string(), trim(), nonEmpty('empty'), maxLength(MAX_NAME_LENGTH, 'tooLong')) })

/** Edits a track's `name` and passes it to `onSave`. Dismissing the dialog keeps the text for the next time it opens. */
export function TrackNameDialog({ name, autoFocus = false, onSave, ...dialogProps }) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(NAME_SCHEMA), values: { name } })

  const submitForm = handleSubmit(values => {
    dialogProps.onDismiss()
    onSave(values.name)
  })

  const renderField = ({ field, fieldState: { error } }) => (
    <TextField
      selectTextOnFocus
      autoFocus={autoFocus}
      label={t('tracks.name.label')}
      errorText={error && t(`tracks.name.errors.${error.message}`, { limit: MAX_NAME_LENGTH })}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={submitForm}
    />
  )

  const actions = [
    { label: t('common.cancel'), onPress: dialogProps.onDismiss },
    { label: t('common.save'), onPress: submitForm }
  ]
  return (
    <Dialog actions={actions} {...dialogProps}>
      <Controller control={control} name="name" render={renderField} />
    </Dialog>
  )
}

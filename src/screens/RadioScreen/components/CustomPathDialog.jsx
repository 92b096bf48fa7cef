import { valibotResolver } from '@hookform/resolvers/valibot'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { setRfPath } from '../../../store/tnc'
import { Dialog, TextField } from '../../../ui'
import { RF_PATH_SCHEMA } from '../rfPathSchema'

/** Edits `rfPath` as text. Dismissing the dialog keeps the text for the next time it opens. */
export function CustomPathDialog({ isVisible, rfPath, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(RF_PATH_SCHEMA),
    values: { path: rfPath.join(',') }
  })

  const submitForm = handleSubmit(({ path }) => {
    dispatch(setRfPath(path))
    onDismiss()
  })

  const renderField = ({ field, fieldState }) => (
    <TextField
      isMonospaced
      autoFocus
      label={t('radio.path.label')}
      helperText={t('radio.path.hint')}
      errorText={fieldState.error && t(`radio.path.errors.${fieldState.error.message}`)}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={submitForm}
    />
  )

  const actions = [
    { label: t('common.cancel'), onPress: onDismiss },
    { label: t('common.save'), onPress: submitForm }
  ]
  return (
    <Dialog isVisible={isVisible} title={t('radio.path.custom')} actions={actions} onDismiss={onDismiss}>
      <Controller control={control} name="path" render={renderField} />
    </Dialog>
  )
}

import { valibotResolver } from '@hookform/resolvers/valibot'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { setRfPath } from '../../../store/tnc'
import { Dialog } from '../../../ui'
import { FormField } from '../../../ui/forms'
import { RF_PATH_SCHEMA } from '../rfPathSchema'

/** Edits `rfPath` as text. Dismissing the dialog keeps the text for the next time it opens. */
export function CustomPathDialog({ isVisible, rfPath, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useForm({ resolver: valibotResolver(RF_PATH_SCHEMA), values: { path: rfPath.join(',') } })

  const submitForm = form.handleSubmit(({ path }) => {
    dispatch(setRfPath(path))
    onDismiss()
  })

  const actions = [
    { label: t('common.cancel'), onPress: onDismiss },
    { label: t('common.save'), onPress: submitForm }
  ]
  return (
    <Dialog isVisible={isVisible} title={t('radio.path.custom')} actions={actions} onDismiss={onDismiss}>
      <FormProvider {...form}>
        <FormField
          isMonospaced
          autoFocus
          name="path"
          label={t('radio.path.label')}
          helperText={t('radio.path.hint')}
          formatError={code => t(`radio.path.errors.${code}`)}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
      </FormProvider>
    </Dialog>
  )
}

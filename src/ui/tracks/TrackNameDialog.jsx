import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as v from 'valibot'

import { FormDialog } from '../forms'

const MAX_NAME_LENGTH = 80
const FORM_SCHEMA = v.object({
  name: v.pipe(v.string(), v.trim(), v.nonEmpty('empty'), v.maxLength(MAX_NAME_LENGTH, 'tooLong'))
})

/** Edits a track's `name` and passes it to `onSave`. */
export function TrackNameDialog({ name, autoFocus = false, onSave, ...dialogProps }) {
  const { t } = useTranslation()
  const form = useForm({ resolver: valibotResolver(FORM_SCHEMA), values: { name } })
  const field = {
    name: 'name',
    label: t('tracks.name.label'),
    formatError: code => t(`tracks.name.errors.${code}`, { limit: MAX_NAME_LENGTH }),
    autoFocus,
    selectTextOnFocus: true
  }
  return <FormDialog form={form} field={field} onSave={values => onSave(values.name)} {...dialogProps} />
}

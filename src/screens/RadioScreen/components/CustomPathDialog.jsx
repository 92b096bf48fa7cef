import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { setRfPath } from '../../../store/tnc'
import { CALLSIGN_INPUT_PROPS, FormDialog } from '../../../ui/forms'
import { RF_PATH_SCHEMA } from '../rfPathSchema'

export function CustomPathDialog({ rfPath, ...dialogProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useForm({ resolver: valibotResolver(RF_PATH_SCHEMA), values: { path: rfPath.join(',') } })
  const field = {
    ...CALLSIGN_INPUT_PROPS,
    name: 'path',
    label: t('radio.path.label'),
    helperText: t('radio.path.hint'),
    formatError: code => t(`radio.path.errors.${code}`),
    autoFocus: true,
    returnKeyType: 'done'
  }
  return (
    <FormDialog
      title={t('radio.path.custom')}
      form={form}
      field={field}
      onSave={({ path }) => dispatch(setRfPath(path))}
      {...dialogProps}
    />
  )
}

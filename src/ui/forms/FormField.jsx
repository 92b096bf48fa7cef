import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '../TextField'

/**
 * A TextField for the field `name` of the enclosing FormProvider. `formatError` turns an error code into text; the codes
 * of @widepath/domain need none. `onChangeText` and `onBlur` run before the form handles the event.
 */
export function FormField({ name, formatError, errorText, onChangeText, onBlur, ...fieldProps }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ name })
  const { ref, value } = field
  const getErrorText = formatError ?? (code => t(`transmit.validation.${code}`))

  function handleChangeText(text) {
    onChangeText?.(text)
    field.onChange(text)
  }

  function handleBlur() {
    onBlur?.()
    field.onBlur()
  }

  return (
    <TextField
      ref={ref}
      value={value}
      errorText={fieldState.error ? getErrorText(fieldState.error.message) : errorText}
      returnKeyType="done"
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  )
}

import { isPasscodeValid } from '@widepath/domain'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { FormField } from '../../../ui/forms'
import { parseFields } from '../identityForm'

const MAX_PASSCODE_DIGIT_COUNT = 5

/** A wrong passcode is shown but can be saved, because receiving and RF need none. */
export function PasscodeField() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const formValues = useWatch()
  const [isFocused, setIsFocused] = useState(false)
  const credentials = parseFields(formValues, ['callsign', 'passcode'])
  const isEntered = credentials !== null && credentials.passcode !== null
  const isMatch = isEntered && isPasscodeValid(credentials)
  const isIncomplete = isFocused && formValues.passcode.length < MAX_PASSCODE_DIGIT_COUNT
  return (
    <FormField
      name="passcode"
      label={t('identity.passcode')}
      helperText={isMatch ? t('identity.passcodeMatch') : t('identity.passcodeHint')}
      errorText={isEntered && !isMatch && !isIncomplete ? t('identity.passcodeMismatch') : null}
      isMonospaced
      autoComplete="off"
      inputMode="numeric"
      style={styles.field}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  )
}

const createStyles = ({ space, sizes }) => ({
  field: { marginHorizontal: sizes.margin, marginVertical: space }
})

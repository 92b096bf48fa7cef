import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { OptionRow } from '../../../ui'
import { CALLSIGN_INPUT_PROPS, FormField } from '../../../ui/forms'
import { parseTypedCallsign } from '../identityForm'

// The customary use of each SSID, indexed by SSID.
const SSID_MEANINGS = [
  'home',
  ...Array(4).fill('additional'),
  'phone',
  'special',
  'handheld',
  'boat',
  'mobile',
  'gateway',
  'airborne',
  'tracker',
  'weather',
  'trucker',
  'additional'
]

export function CallsignFields() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { getValues, setValue, setFocus } = useFormContext()
  const currentSsid = useWatch({ name: 'ssid' })
  const changeField = (name, value) => setValue(name, value, { shouldDirty: true })
  const ssidOptions = SSID_MEANINGS.map((meaning, ssid) => ({
    value: ssid,
    label: t('identity.ssidOption', { ssid, meaning: t(`identity.ssidMeanings.${meaning}`) })
  }))

  const formatError = code => t(code === 'ssidInvalid' ? 'identity.typedSsidInvalid' : `transmit.validation.${code}`)

  function handleCallsignChange(text) {
    const { callsign, ssid } = parseTypedCallsign(text)
    if (callsign !== parseTypedCallsign(getValues('callsign')).callsign) changeField('licenseConfirmed', false)
    if (Number.isInteger(ssid)) changeField('ssid', ssid)
  }

  // Rewriting the text on each keystroke would break the composition of Android keyboards.
  function normalizeCallsignText() {
    const { callsign, ssid } = parseTypedCallsign(getValues('callsign'))
    if (!Number.isNaN(ssid)) changeField('callsign', callsign)
  }

  function handleSsidChange(ssid) {
    normalizeCallsignText()
    changeField('ssid', ssid)
  }

  return (
    <>
      <FormField
        name="callsign"
        label={t('identity.callsign')}
        formatError={formatError}
        {...CALLSIGN_INPUT_PROPS}
        style={styles.field}
        onChangeText={handleCallsignChange}
        onBlur={normalizeCallsignText}
        onSubmitEditing={() => setFocus('passcode')}
      />
      <OptionRow
        icon="pound"
        title={t('identity.ssid')}
        options={ssidOptions}
        value={currentSsid}
        onChange={handleSsidChange}
      />
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  field: { margin: sizes.margin, marginBottom: space / 2 }
})

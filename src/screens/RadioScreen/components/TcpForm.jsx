import { valibotResolver } from '@hookform/resolvers/valibot'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { connectTnc } from '../../../store/tnc'
import { useStyles } from '../../../styles'
import { Button, TextField } from '../../../ui'
import { DEFAULT_KISS_PORT, splitAddress, TCP_ADDRESS_SCHEMA } from '../tcpAddressSchema'

export function TcpForm({ initialHost = '', initialPort = DEFAULT_KISS_PORT }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(TCP_ADDRESS_SCHEMA),
    defaultValues: { host: initialHost, port: String(initialPort) }
  })
  const host = useController({ control, name: 'host' })
  const port = useController({ control, name: 'port' })
  const submitForm = handleSubmit(address => dispatch(connectTnc({ kind: 'tcp', ...address })))

  function movePastedPort() {
    const address = splitAddress(host.field.value)
    if (address.portText === null) return
    host.field.onChange(address.host)
    port.field.onChange(address.portText)
  }

  const getFieldProps = ({ field, fieldState }) => ({
    value: field.value,
    errorText: fieldState.error && t(`radio.tcp.errors.${fieldState.error.message}`),
    isMonospaced: true,
    returnKeyType: 'go',
    onChangeText: field.onChange,
    onSubmitEditing: submitForm
  })

  return (
    <View style={styles.form}>
      <TextField
        label={t('radio.tcp.host')}
        helperText={t('radio.tcp.hostHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onBlur={movePastedPort}
        {...getFieldProps(host)}
      />
      <TextField label={t('radio.tcp.port')} inputMode="numeric" {...getFieldProps(port)} />
      <Button label={t('radio.link.connect')} icon="lan-connect" onPress={submitForm} />
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  form: { gap: space * 2, paddingHorizontal: sizes.margin, paddingVertical: space }
})

import { valibotResolver } from '@hookform/resolvers/valibot'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { connectTnc } from '../../../store/tnc'
import { useStyles } from '../../../styles'
import { Button, ConfirmDialog } from '../../../ui'
import { FormField, useDiscardConfirmation } from '../../../ui/forms'
import { DEFAULT_KISS_PORT, splitAddress, TCP_ADDRESS_SCHEMA } from '../tcpAddressSchema'

export function TcpForm({ initialHost = '', initialPort = DEFAULT_KISS_PORT }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useForm({
    resolver: valibotResolver(TCP_ADDRESS_SCHEMA),
    defaultValues: { host: initialHost, port: String(initialPort) }
  })
  const { discardDialogProps } = useDiscardConfirmation(form.formState.isDirty)

  const submitForm = form.handleSubmit(({ host, port }) => {
    form.reset({ host, port: String(port) })
    dispatch(connectTnc({ kind: 'tcp', host, port }))
  })

  function movePastedPort() {
    const { host, portText } = splitAddress(form.getValues('host'))
    if (portText === null) return
    form.setValue('host', host, { shouldDirty: true })
    form.setValue('port', portText, { shouldDirty: true })
  }

  const fieldProps = {
    isMonospaced: true,
    returnKeyType: 'go',
    formatError: code => t(`radio.tcp.errors.${code}`),
    onSubmitEditing: submitForm
  }
  return (
    <FormProvider {...form}>
      <View style={styles.form}>
        <FormField
          name="host"
          label={t('radio.tcp.host')}
          helperText={t('radio.tcp.hostHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onBlur={movePastedPort}
          {...fieldProps}
        />
        <FormField name="port" label={t('radio.tcp.port')} inputMode="numeric" {...fieldProps} />
        <Button label={t('radio.link.connect')} icon="lan-connect" onPress={submitForm} />
      </View>
      <ConfirmDialog {...discardDialogProps} />
    </FormProvider>
  )
}

const createStyles = ({ space, sizes }) => ({
  form: { gap: space * 2, paddingHorizontal: sizes.margin, paddingVertical: space }
})

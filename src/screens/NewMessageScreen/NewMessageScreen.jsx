import { valibotResolver } from '@hookform/resolvers/valibot'
import { ADDRESSEE_SCHEMA } from '@widepath/domain'
import { useCallback, useState } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'
import * as v from 'valibot'

import { Suggestions } from './components/Suggestions'
import { isKnownAddressee } from './isKnownAddressee'
import { useStyles } from '../../styles'
import { ConfirmDialog, Screen, ScrollContent } from '../../ui'
import { CALLSIGN_INPUT_PROPS, FormField } from '../../ui/forms'
import { normalizeTypedText } from '../../ui/forms/normalizeTypedText'

const FORM_SCHEMA = v.object({ peer: v.pipe(v.string(), v.transform(normalizeTypedText), ADDRESSEE_SCHEMA) })

export function NewMessageScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const store = useStore()
  const [confirmation, setConfirmation] = useState({ peer: '', isVisible: false })
  const form = useForm({ resolver: valibotResolver(FORM_SCHEMA), defaultValues: { peer: '' } })
  const typedText = normalizeTypedText(useWatch({ control: form.control, name: 'peer' }))

  const openConversation = useCallback(peer => navigation.replace('Conversation', { peer }), [navigation])
  const submitForm = form.handleSubmit(({ peer }) => {
    if (isKnownAddressee(store.getState(), peer)) openConversation(peer)
    else setConfirmation({ peer, isVisible: true })
  })

  return (
    <Screen title={t('messages.new')}>
      <ScrollContent>
        <FormProvider {...form}>
          <FormField
            name="peer"
            label={t('messages.recipient.label')}
            helperText={t('messages.recipient.hint')}
            autoFocus
            {...CALLSIGN_INPUT_PROPS}
            onSubmitEditing={submitForm}
            style={styles.field}
          />
        </FormProvider>
        <Suggestions typedText={typedText} onSelect={openConversation} onSubmit={submitForm} />
      </ScrollContent>
      <ConfirmDialog
        isVisible={confirmation.isVisible}
        title={t('messages.recipient.unknownTitle', { peer: confirmation.peer })}
        description={t('messages.recipient.unknownDescription')}
        confirmLabel={t('messages.recipient.unknownConfirm')}
        onConfirm={() => openConversation(confirmation.peer)}
        onDismiss={() => setConfirmation({ ...confirmation, isVisible: false })}
      />
    </Screen>
  )
}

const createStyles = ({ sizes }) => ({
  field: { marginTop: sizes.margin, marginHorizontal: sizes.margin }
})

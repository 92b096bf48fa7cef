import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { ActionFooter } from './ActionFooter'
import { RemoveButton } from './RemoveButton'
import { useDiscardConfirmation } from './useDiscardConfirmation'
import { Button } from '../Button'
import { ConfirmDialog } from '../ConfirmDialog'
import { Screen } from '../Screen'
import { ScrollContent } from '../ScrollContent'

/**
 * A screen that edits `form`, a result of useForm. `removal` is the props of an optional RemoveButton.
 * The screen closes after `onSave(values)` or the removal, and otherwise asks before it discards changes.
 */
export function FormScreen({ title, form, removal, onSave, children }) {
  const { t } = useTranslation()
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible)
  const { closeScreen, discardDialogProps } = useDiscardConfirmation(form.formState.isDirty)

  function handleSave(values) {
    onSave(values)
    closeScreen()
  }

  function handleRemove() {
    removal.onConfirm()
    closeScreen()
  }

  const saveAction = { label: t('common.save'), onPress: form.handleSubmit(handleSave) }
  // The keyboard covers the footer. Raising the footer instead would hide the field in landscape.
  const headerActions = isKeyboardVisible ? [{ ...saveAction, icon: 'check' }] : []

  return (
    <Screen title={title} actions={headerActions}>
      <ScrollContent>
        <FormProvider {...form}>{children}</FormProvider>
        {removal && <RemoveButton {...removal} onConfirm={handleRemove} />}
      </ScrollContent>
      <ActionFooter>
        <Button {...saveAction} />
      </ActionFooter>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  )
}

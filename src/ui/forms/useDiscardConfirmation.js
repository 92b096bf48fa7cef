import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

/**
 * Requires a confirmation to close a screen that `hasChanges`.
 * Returns the props of that ConfirmDialog, and `closeScreen()`, which needs no confirmation.
 */
export function useDiscardConfirmation(hasChanges) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const isClosingRef = useRef(false)

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action)
    else setBlockedAction(action)
  })

  function closeScreen() {
    isClosingRef.current = true
    navigation.goBack()
  }

  return {
    closeScreen,
    discardDialogProps: {
      isVisible: blockedAction !== null,
      title: t('forms.discardTitle'),
      description: t('forms.discardDescription'),
      cancelLabel: t('forms.keepEditing'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(blockedAction),
      onDismiss: () => setBlockedAction(null)
    }
  }
}

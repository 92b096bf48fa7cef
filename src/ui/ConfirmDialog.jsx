import { useTranslation } from 'react-i18next'

import { Dialog } from './Dialog'

/** Requests confirmation of an action. `onDismiss` is called for either choice, before `onConfirm`. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onDismiss,
  ...dialogProps
}) {
  const { t } = useTranslation()

  function handleConfirm() {
    onDismiss()
    onConfirm()
  }

  const actions = [
    { label: cancelLabel ?? t('common.cancel'), onPress: onDismiss },
    { label: confirmLabel, variant: isDestructive ? 'destructive' : 'text', onPress: handleConfirm }
  ]
  return <Dialog actions={actions} onDismiss={onDismiss} {...dialogProps} />
}

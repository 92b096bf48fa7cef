import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../Button'
import { ConfirmDialog } from '../ConfirmDialog'

/** A button that asks first. `title`, `description` and `onConfirm` go to the ConfirmDialog. */
export function RemoveButton({ label, ...dialogProps }) {
  const { t } = useTranslation()
  const [isAsking, setIsAsking] = useState(false)
  return (
    <>
      <Button variant="destructive" label={label} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isVisible={isAsking}
        isDestructive
        confirmLabel={t('forms.remove')}
        onDismiss={() => setIsAsking(false)}
        {...dialogProps}
      />
    </>
  )
}

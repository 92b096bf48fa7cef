import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'
import { Button } from '../Button'
import { ConfirmDialog } from '../ConfirmDialog'

/** The destructive action at the end of a screen. All props but `label` go to its ConfirmDialog. */
export function RemoveButton({ label, ...dialogProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button variant="destructive" label={label} style={styles.button} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        confirmLabel={t('forms.remove')}
        onDismiss={() => setIsConfirming(false)}
        {...dialogProps}
      />
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  button: { marginTop: space, marginHorizontal: sizes.margin }
})

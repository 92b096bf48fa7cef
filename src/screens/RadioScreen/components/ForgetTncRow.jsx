import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { forgetTnc } from '../../../store/tnc'
import { ConfirmDialog, ListRow } from '../../../ui'

export function ForgetTncRow({ name }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <ListRow
        icon="link-variant-off"
        title={t('radio.forget.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('radio.forget.title', { name })}
        description={t('radio.forget.description')}
        confirmLabel={t('radio.forget.confirm')}
        onConfirm={() => dispatch(forgetTnc())}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { APPEARANCE_BY_CONNECTION } from './connectionAppearance'
import { ConnectionSheet } from './ConnectionSheet'
import { selectConnectionStatus } from '../../../store/connection'
import { selectIsTncConnected, selectTncKind } from '../../../store/tnc'
import { Chip } from '../../../ui'

const selectChipState = state => (selectIsTncConnected(state) ? selectTncKind(state) : selectConnectionStatus(state))

export function ConnectionChip() {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const chipState = useSelector(selectChipState)
  const status = t(`map.connection.chip.${chipState}`)
  return (
    <>
      <Chip
        {...APPEARANCE_BY_CONNECTION[chipState]}
        label={status}
        aria-label={t('map.connection.chipLabel', { status })}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConnectionSheet isVisible={isSheetOpen} onDismiss={() => setIsSheetOpen(false)} />
    </>
  )
}

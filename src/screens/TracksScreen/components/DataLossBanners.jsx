import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHasBackgroundFailure } from '../../../store/background'
import { selectHasWriteFailure } from '../../../store/persistence'
import { Banner } from '../../../ui'

export function DataLossBanners({ isPaused }) {
  const { t } = useTranslation()
  const hasBackgroundFailure = useSelector(selectHasBackgroundFailure)
  const hasWriteFailure = useSelector(selectHasWriteFailure)
  return (
    <>
      {hasWriteFailure && <Banner icon="content-save-alert-outline" tone="error" message={t('tracks.notSaving')} />}
      {hasBackgroundFailure && !isPaused && (
        <Banner icon="cellphone-off" tone="warning" message={t('tracks.backgroundRefused')} />
      )}
    </>
  )
}

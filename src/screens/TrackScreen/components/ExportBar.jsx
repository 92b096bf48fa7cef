import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { exportTrack } from '../../../store/tracks'
import { Banner, Button } from '../../../ui'
import { ActionFooter } from '../../../ui/forms'

export function ExportBar({ trackId, isEmpty }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isExporting, setIsExporting] = useState(false)
  const [errorCode, setErrorCode] = useState(null)

  async function handleExport() {
    setErrorCode(null)
    setIsExporting(true)
    const result = await dispatch(exportTrack(trackId))
    setErrorCode(result === 'exported' ? null : result)
    setIsExporting(false)
  }

  return (
    <ActionFooter>
      {isEmpty && <Banner icon="information-outline" tone="neutral" message={t('tracks.export.results.empty')} />}
      {errorCode && (
        <Banner icon="alert-circle-outline" tone="error" message={t(`tracks.export.results.${errorCode}`)} />
      )}
      <Button
        icon="export-variant"
        label={t('tracks.export.label')}
        isDisabled={isEmpty}
        isBusy={isExporting}
        onPress={handleExport}
      />
    </ActionFooter>
  )
}

import { useTranslation } from 'react-i18next'

import { TracksContent } from './components/TracksContent'
import { Screen, useUserPosition } from '../../ui'

export function TracksScreen() {
  const { t } = useTranslation()
  // Starts the GPS, so that a fix is ready when the recording starts.
  useUserPosition()
  return (
    <Screen isTabScreen title={t('tabs.tracks')}>
      <TracksContent />
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { Recorder } from './Recorder'
import { StartCard } from './StartCard'
import { loadTracks, selectHasRecording, selectTrackCount, selectTracksLoadStatus } from '../../../store/tracks'
import { Banner, Section } from '../../../ui'

export function ListHeader() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasRecording = useSelector(selectHasRecording)
  const hasSavedTracks = useSelector(selectTrackCount) > 0
  const hasLoadFailure = useSelector(selectTracksLoadStatus) === 'failed'
  return (
    <>
      {hasRecording ? <Recorder /> : <StartCard />}
      {(hasSavedTracks || hasLoadFailure) && (
        <Section isPadded title={t('tracks.saved')}>
          {hasLoadFailure && (
            <Banner
              icon="file-alert-outline"
              tone="error"
              message={t('tracks.loadFailed.banner')}
              action={{ label: t('common.retry'), onPress: () => dispatch(loadTracks()) }}
            />
          )}
        </Section>
      )}
    </>
  )
}

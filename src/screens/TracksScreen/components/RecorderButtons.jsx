import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { pauseRecording, resumeRecording, stopRecording } from '../../../store/tracks'
import { Button, ButtonRow } from '../../../ui'
import { TrackNameDialog } from '../../../ui/tracks'

export function RecorderButtons({ track }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isFinishing, setIsFinishing] = useState(false)
  const isPaused = track.state === 'paused'

  function handleSave(name) {
    dispatch(stopRecording(name))
    navigation.navigate('Track', { trackId: track.id })
  }

  return (
    <>
      <ButtonRow>
        {isPaused ? (
          <Button
            variant="transmit"
            icon="play"
            label={t('tracks.resume')}
            onPress={() => dispatch(resumeRecording())}
          />
        ) : (
          <Button variant="tonal" icon="pause" label={t('tracks.pause')} onPress={() => dispatch(pauseRecording())} />
        )}
        <Button
          variant={isPaused ? 'tonal' : 'primary'}
          icon="stop"
          label={t('tracks.stop')}
          onPress={() => setIsFinishing(true)}
        />
      </ButtonRow>
      <TrackNameDialog
        isVisible={isFinishing}
        title={t('tracks.finish.title')}
        description={t('tracks.finish.description')}
        name={track.name}
        onSave={handleSave}
        onDismiss={() => setIsFinishing(false)}
      />
    </>
  )
}

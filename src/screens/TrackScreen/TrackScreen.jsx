import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { ExportBar } from './components/ExportBar'
import { TrackDetails } from './components/TrackDetails'
import { deleteTrack, renameTrack, selectTrackById } from '../../store/tracks'
import { ConfirmDialog, EmptyState, Screen, useFormatters, useNow } from '../../ui'
import { TrackNameDialog } from '../../ui/tracks'

// A deleted track stays on the screen during the closing transition.
const isUnchangedOrDeleted = (previousTrack, track) => track === previousTrack || track === undefined

export function TrackScreen({ navigation, route }) {
  const { trackId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDay } = useFormatters()
  const now = useNow()
  const track = useSelector(state => selectTrackById(state, trackId), isUnchangedOrDeleted)
  const [openDialog, setOpenDialog] = useState(null)
  const closeDialog = () => setOpenDialog(null)
  const isEmpty = track.statistics.pointCount === 0

  function handleDelete() {
    navigation.goBack()
    dispatch(deleteTrack(trackId))
  }

  const renameAction = { icon: 'pencil-outline', label: t('tracks.rename'), onPress: () => setOpenDialog('rename') }
  const deleteAction = {
    icon: 'delete-outline',
    label: t('tracks.delete.label'),
    onPress: () => setOpenDialog('delete')
  }
  return (
    <Screen title={track.name} subtitle={formatDay(track.startedAt, now)} actions={[renameAction, deleteAction]}>
      {isEmpty ? (
        <EmptyState
          icon="satellite-variant"
          title={t('tracks.empty.title')}
          description={t('tracks.empty.description')}
          action={{ ...deleteAction, variant: 'tonal' }}
        />
      ) : (
        <TrackDetails key={trackId} track={track} />
      )}
      <ExportBar trackId={trackId} isEmpty={isEmpty} />
      <TrackNameDialog
        autoFocus
        isVisible={openDialog === 'rename'}
        title={t('tracks.rename')}
        name={track.name}
        onSave={name => dispatch(renameTrack(trackId, name))}
        onDismiss={closeDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openDialog === 'delete'}
        title={t('tracks.delete.title')}
        description={t('tracks.delete.description', { name: track.name })}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onDismiss={closeDialog}
      />
    </Screen>
  )
}

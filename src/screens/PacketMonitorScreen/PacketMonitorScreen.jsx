import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { EmptyMonitor } from './components/EmptyMonitor'
import { PacketList } from './components/PacketList'
import { formatPacketLog } from './packetText'
import { copyText } from '../../store/notices'
import { selectMonitorEntries } from '../../store/tnc'
import { useStyles } from '../../styles'
import { Banner, Screen } from '../../ui'
import { useTncStatusText } from '../../ui/transmit'

export function PacketMonitorScreen() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const statusText = useTncStatusText()
  const liveEntries = useSelector(selectMonitorEntries)
  const [pausedEntries, setPausedEntries] = useState(null)
  const entries = pausedEntries ?? liveEntries
  const hasEntries = entries.length > 0

  const pauseAction = { icon: 'pause', label: t('monitor.pause'), onPress: () => setPausedEntries(liveEntries) }
  const resumeAction = { icon: 'play', label: t('monitor.resume'), onPress: () => setPausedEntries(null) }
  const copyAction = {
    icon: 'content-copy',
    label: t('monitor.copyAll'),
    onPress: () => dispatch(copyText(formatPacketLog(entries)))
  }
  const actions = [pausedEntries ? resumeAction : pauseAction, copyAction]

  return (
    <Screen title={t('monitor.title')} subtitle={statusText} actions={hasEntries ? actions : []}>
      {pausedEntries && (
        <Banner
          icon="pause-circle-outline"
          message={t('monitor.paused', { count: liveEntries[0].id - pausedEntries[0].id })}
          style={styles.banner}
        />
      )}
      {hasEntries ? <PacketList entries={entries} /> : <EmptyMonitor />}
    </Screen>
  )
}

const createStyles = ({ space, sizes }) => ({
  banner: { margin: sizes.margin, marginBottom: space }
})

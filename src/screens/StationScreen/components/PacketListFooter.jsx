import { DAY_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { loadOlderPackets, selectHistoryDurationMs, selectHistoryStatus } from '../../../store/history'
import { useStyles } from '../../../styles'
import { Button, SkeletonList, Text } from '../../../ui'
import { PremiumBanner } from '../../../ui/premium'
import { FeedBanner } from '../../../ui/stations'
import { useRetry } from '../useRetry'

function getEndText({ status, isEmpty, durationMs }, t) {
  if (status === 'truncated') return t('station.packets.truncated')
  const period = durationMs > DAY_MS ? 'week' : 'day'
  return isEmpty ? t(`station.packets.empty.${period}`) : t(`station.packets.complete.${period}`)
}

export function PacketListFooter({ stationId, isEmpty }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(state => selectHistoryStatus(state, stationId))
  const durationMs = useSelector(selectHistoryDurationMs)
  const handleRetry = useRetry()
  return (
    <View style={styles.footer}>
      <FeedBanner
        hasFailed={status === 'failed'}
        offlineMessage={t('station.packets.offline')}
        failureMessage={t('station.packets.failed')}
        onRetry={handleRetry}
      />
      {status === 'loading' && <SkeletonList rowCount={3} />}
      {status === 'partial' && (
        <Button
          variant="text"
          label={t('station.packets.loadOlder')}
          onPress={() => dispatch(loadOlderPackets(stationId))}
        />
      )}
      {(status === 'complete' || status === 'truncated') && (
        <View style={styles.end}>
          <Text variant="secondary" color="onSurfaceVariant">
            {getEndText({ status, isEmpty, durationMs }, t)}
          </Text>
          <PremiumBanner reason="history" />
        </View>
      )}
    </View>
  )
}

const createStyles = ({ space, sizes }) => ({
  footer: { paddingBottom: space * 2 },
  end: { gap: space * 1.5, paddingHorizontal: sizes.margin, paddingTop: space * 1.5 }
})

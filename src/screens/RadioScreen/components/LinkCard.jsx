import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { LinkButtons } from './LinkButtons'
import { LinkMessage } from './LinkMessage'
import { PacketCounters } from './PacketCounters'
import { ReconnectCountdown } from './ReconnectCountdown'
import { selectTncLink } from '../../../store/tnc'
import { useStyles } from '../../../styles'
import { Card, Chip, StatusHeading } from '../../../ui'
import { describeTnc } from '../describeTnc'

const CHIP_PROPS_BY_STATUS = {
  connected: { tone: 'success', icon: 'check-circle' },
  connecting: { tone: 'info', icon: 'progress-clock' },
  disconnected: { tone: 'inactive', icon: 'link-variant-off' }
}

export function LinkCard({ config }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const link = useSelector(selectTncLink)
  return (
    <Card style={styles.card}>
      <StatusHeading role="heading" tone="info" {...describeTnc(config, t)} />
      <View style={styles.status}>
        <Chip aria-live="polite" label={t(`radio.status.${link.status}`)} {...CHIP_PROPS_BY_STATUS[link.status]} />
        {link.reconnectAt !== null && <ReconnectCountdown key={link.reconnectAt} reconnectAt={link.reconnectAt} />}
      </View>
      <LinkMessage link={link} />
      <PacketCounters />
      <LinkButtons link={link} />
    </Card>
  )
}

const createStyles = ({ space, sizes }) => ({
  card: { margin: sizes.margin, marginBottom: space },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space }
})

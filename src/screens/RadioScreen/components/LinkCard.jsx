import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { LinkButtons } from './LinkButtons'
import { LinkMessage } from './LinkMessage'
import { PacketCounters } from './PacketCounters'
import { ReconnectCountdown } from './ReconnectCountdown'
import { selectTncLink } from '../../../store/tnc'
import { useStyles } from '../../../styles'
import { Card, Chip, Icon, Text } from '../../../ui'

const CHIP_PROPS_BY_STATUS = {
  connected: { tone: 'success', icon: 'check-circle' },
  connecting: { tone: 'info', icon: 'progress-clock' },
  disconnected: { tone: 'inactive', icon: 'link-variant-off' }
}

export function LinkCard({ icon, name, description }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const link = useSelector(selectTncLink)
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.iconCircle}>
          <Icon name={icon} color="onPrimaryContainer" />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {description}
          </Text>
        </View>
      </View>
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

const createStyles = ({ colors, space, sizes }) => ({
  card: { margin: sizes.margin, marginBottom: space },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  iconCircle: { padding: space * 1.5, borderRadius: space * 3, backgroundColor: colors.primaryContainer },
  titles: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space }
})

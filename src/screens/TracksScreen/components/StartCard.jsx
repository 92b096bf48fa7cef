import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { Button, Card, Icon, Text } from '../../../ui'
import { COLORS_BY_TONE } from '../../../ui/tones'
import { useGpsStatus } from '../useGpsStatus'
import { useStartAction } from '../useStartAction'

export function StartCard() {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { t } = useTranslation()
  const { status, icon, tone } = useGpsStatus()
  const startAction = useStartAction()
  const { background, foreground } = COLORS_BY_TONE[tone]
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.status}>
        <View style={[styles.badge, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`tracks.gps.${status}.title`)}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {t(`tracks.gps.${status}.description`)}
          </Text>
        </View>
      </View>
      <Button {...startAction} />
    </Card>
  )
}

const createStyles = ({ space, sizes }) => ({
  card: { gap: space * 2, marginTop: sizes.margin, marginHorizontal: sizes.margin },
  status: { flexDirection: 'row', alignItems: 'center', gap: space * 2 },
  badge: { padding: space * 1.5, borderRadius: space * 3 },
  texts: { flex: 1 }
})

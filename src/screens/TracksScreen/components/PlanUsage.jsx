import { FREE_PLAN_LIMITS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../../store/premium'
import { selectIsAtTrackLimit, selectTrackCount } from '../../../store/tracks'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { PremiumBanner } from '../../../ui/premium'

export function PlanUsage() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const isPremium = useSelector(selectIsPremium)
  const isAtLimit = useSelector(selectIsAtTrackLimit)
  const trackCount = useSelector(selectTrackCount)
  return (
    <View style={styles.footer}>
      {isAtLimit && <PremiumBanner reason="trackLimit" />}
      {!isAtLimit && !isPremium && trackCount > 0 && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.usage}>
          {t('tracks.freeUsage', { used: trackCount, limit: FREE_PLAN_LIMITS.maxTrackCount })}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ sizes }) => ({
  footer: { padding: sizes.margin },
  usage: { textAlign: 'center' }
})

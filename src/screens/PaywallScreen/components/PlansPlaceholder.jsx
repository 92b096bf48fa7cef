import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, Icon, SkeletonList, Text } from '../../../ui'

const ICONS_BY_STATUS = { offline: 'cloud-off-outline', unavailable: 'store-alert-outline' }

/** Replaces the plan options while `status` is 'loading', 'offline' or 'unavailable'. */
export function PlansPlaceholder({ status, onRetry }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()

  if (status === 'loading') {
    return (
      <View style={[styles.outline, styles.skeleton]}>
        <SkeletonList rowCount={2} />
      </View>
    )
  }
  return (
    <View aria-live="polite" style={[styles.outline, styles.message]}>
      <Icon name={ICONS_BY_STATUS[status]} size={36} color="primary" />
      <Text role="heading" variant="section" style={styles.text}>
        {t(`premium.${status}.title`)}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {t(`premium.${status}.description`)}
      </Text>
      {status === 'unavailable' && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} style={styles.button} />
      )}
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  outline: { borderWidth: 1, borderColor: colors.outlineVariant, borderRadius: sizes.cardRadius },
  skeleton: { paddingVertical: space },
  message: { alignItems: 'center', gap: space, padding: space * 3 },
  text: { textAlign: 'center' },
  button: { marginTop: space, paddingHorizontal: space * 3 }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { SkeletonList, StatusCard } from '../../../ui'

const ICONS_BY_STATUS = { offline: 'cloud-off-outline', unavailable: 'store-alert-outline' }

/** Replaces the plan options while `status` is 'loading', 'offline' or 'unavailable'. */
export function PlansPlaceholder({ status, onRetry }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()

  if (status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonList rowCount={2} />
      </View>
    )
  }
  const retryAction = { icon: 'refresh', label: t('common.retry'), onPress: onRetry }
  return (
    <StatusCard
      icon={ICONS_BY_STATUS[status]}
      tone="inactive"
      title={t(`premium.${status}.title`)}
      description={t(`premium.${status}.description`)}
      action={status === 'unavailable' ? retryAction : null}
    />
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  skeleton: {
    paddingVertical: space,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: sizes.cardRadius
  }
})

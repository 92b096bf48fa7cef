import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { selectEntitlement } from '../../store/premium'
import { useTheme } from '../../styles'
import { Icon } from '../Icon'
import { ListRow } from '../ListRow'

const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' }

/** The state of a subscription that the store has confirmed: awaiting verification, or active. */
export function SubscriptionStatusRow({ onPress }) {
  const { t, i18n } = useTranslation()
  const { colors } = useTheme()
  const entitlement = useSelector(selectEntitlement)
  const isOffline = useSelector(selectIsOffline)

  if (!entitlement) {
    return (
      <ListRow
        leading={
          isOffline ? <Icon name="cloud-off-outline" /> : <ActivityIndicator aria-hidden color={colors.primary} />
        }
        title={t('premium.activating.title')}
        description={t(isOffline ? 'premium.activating.offlineDescription' : 'premium.activating.description')}
        onPress={onPress}
      />
    )
  }

  const date = new Date(entitlement.expiresAt).toLocaleDateString(i18n.language, DATE_FORMAT)
  return (
    <ListRow
      leading={<Icon name="check-decagram" color="success" />}
      title={t('premium.active.title')}
      description={t(`premium.plans.${entitlement.plan}.status`, { date })}
      onPress={onPress}
    />
  )
}

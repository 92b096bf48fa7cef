import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  openPaywall,
  openSubscriptionSettings,
  restorePurchases,
  selectBillingOperation,
  selectHasSubscription
} from '../../store/premium'
import { useStyles, useTheme } from '../../styles'
import { Icon } from '../Icon'
import { ListRow } from '../ListRow'
import { Section } from '../Section'
import { BillingFailureBanner } from './BillingFailureBanner'
import { SubscriptionStatusRow } from './SubscriptionStatusRow'

export function PremiumSection() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const hasSubscription = useSelector(selectHasSubscription)
  const isRestoring = useSelector(selectBillingOperation) === 'restore'
  const handleStatusPress = () => dispatch(openPaywall())

  return (
    <Section title={t('premium.settings.title')}>
      {hasSubscription ? (
        <>
          <SubscriptionStatusRow onPress={handleStatusPress} />
          <ListRow
            icon="credit-card-outline"
            title={t('premium.manage')}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => dispatch(openSubscriptionSettings())}
          />
        </>
      ) : (
        <>
          <ListRow
            icon="star-circle-outline"
            title={t('premium.settings.freePlan')}
            description={t('premium.settings.upgrade')}
            onPress={handleStatusPress}
          />
          <ListRow
            icon="restore"
            title={t('premium.restore')}
            trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
            aria-busy={isRestoring}
            onPress={() => dispatch(restorePurchases())}
          />
        </>
      )}
      <BillingFailureBanner style={styles.banner} />
    </Section>
  )
}

const createStyles = ({ sizes }) => ({
  banner: { marginHorizontal: sizes.margin }
})

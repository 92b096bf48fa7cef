import { FREE_PLAN_LIMITS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasSubscription, selectIsPremium } from '../../store/premium'
import { useStyles } from '../../styles'
import { Screen, ScrollContent, Text, useSizeClass } from '../../ui'
import { Offer } from './components/Offer'
import { PlanComparison } from './components/PlanComparison'
import { Subscription } from './components/Subscription'
import { useCloseOnUpgrade } from './useCloseOnUpgrade'

export function PaywallScreen({ route }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { isNarrow } = useSizeClass()
  const isPremium = useSelector(selectIsPremium)
  const hasSubscription = useSelector(selectHasSubscription)
  const reason = route.params?.reason ?? 'general'
  const introductionKey = isPremium ? 'premium.active' : `premium.reasons.${reason}`
  useCloseOnUpgrade(route.params?.pendingAction)

  return (
    <Screen title={t('premium.title')}>
      <ScrollContent isPadded>
        <View style={styles.introduction}>
          <Text role="heading" variant={isNarrow ? 'title' : 'headline'}>
            {t(`${introductionKey}.headline`)}
          </Text>
          <Text variant={isNarrow ? 'secondary' : 'body'} color="onSurfaceVariant">
            {t(`${introductionKey}.description`, FREE_PLAN_LIMITS)}
          </Text>
        </View>
        <PlanComparison />
        {hasSubscription ? <Subscription /> : <Offer />}
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ space }) => ({
  introduction: { gap: space }
})

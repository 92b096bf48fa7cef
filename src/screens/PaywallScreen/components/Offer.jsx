import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { Footer } from './Footer'
import { PlanOptions } from './PlanOptions'
import { PlansPlaceholder } from './PlansPlaceholder'
import { purchasePlan, selectBillingFailureCode, selectBillingOperation } from '../../../store/premium'
import { useStyles } from '../../../styles'
import { Button, Text } from '../../../ui'
import { BillingFailureBanner } from '../../../ui/premium'
import { usePlans } from '../usePlans'

export function Offer() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const operation = useSelector(selectBillingOperation)
  const isPaymentPending = useSelector(selectBillingFailureCode) === 'pending'
  const { status, plans, reloadPlans } = usePlans()
  const [selectedPlanId, setSelectedPlanId] = useState(null)
  const selectedPlan = plans.find(plan => plan.id === selectedPlanId) ?? plans[0]
  const hasPlans = status === 'loaded'

  return (
    <>
      {hasPlans ? (
        <PlanOptions plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />
      ) : (
        <PlansPlaceholder status={status} onRetry={reloadPlans} />
      )}
      <Footer canRestore>
        <BillingFailureBanner />
        {hasPlans && (
          <>
            <Button
              label={t(`premium.plans.${selectedPlan.id}.subscribe`, { price: selectedPlan.displayPrice })}
              isBusy={operation === 'purchase'}
              isDisabled={operation === 'restore' || isPaymentPending}
              onPress={() => dispatch(purchasePlan(selectedPlan.id))}
            />
            <Text variant="caption" color="onSurfaceVariant" style={styles.renewalTerms}>
              {t(`premium.plans.${selectedPlan.id}.renewal`)}
            </Text>
          </>
        )}
      </Footer>
    </>
  )
}

const createStyles = () => ({
  renewalTerms: { textAlign: 'center' }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectBillingOperation } from '../../../store/premium'
import { useStyles } from '../../../styles'
import { getYearlySaving } from '../getYearlySaving'
import { PlanOption } from './PlanOption'

export function PlanOptions({ plans, selectedPlan, onSelect }) {
  const styles = useStyles(createStyles)
  const { t, i18n } = useTranslation()
  const operation = useSelector(selectBillingOperation)
  const yearlySaving = getYearlySaving(plans, i18n.language)

  function describePlan({ id }) {
    return id === 'yearly' && yearlySaving ? t('premium.plans.saving', yearlySaving) : t(`premium.plans.${id}.billing`)
  }

  return (
    <View role="radiogroup" aria-label={t('premium.plans.label')} style={styles.options}>
      {plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          description={describePlan(plan)}
          isSelected={plan === selectedPlan}
          disabled={operation !== null}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  )
}

const createStyles = ({ space }) => ({
  options: { gap: space * 1.5 }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectBillingOperation } from '../../../store/premium'
import { useStyles } from '../../../styles'
import { RadioRow, Text } from '../../../ui'
import { getYearlySaving } from '../getYearlySaving'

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
        <View key={plan.id} style={[styles.option, plan === selectedPlan && styles.selectedOption]}>
          <RadioRow
            title={t(`premium.plans.${plan.id}.name`)}
            description={
              <Text variant="secondary" color={plan === selectedPlan ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
                {describePlan(plan)}
              </Text>
            }
            trailing={<Text variant="callsign">{plan.displayPrice}</Text>}
            isChecked={plan === selectedPlan}
            disabled={operation !== null}
            onPress={() => onSelect(plan.id)}
          />
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  options: { gap: space * 1.5 },
  // Border and padding have the same sum in both states, so that selecting an option moves nothing.
  option: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: sizes.cardRadius,
    overflow: 'hidden'
  },
  selectedOption: { padding: 0, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer }
})

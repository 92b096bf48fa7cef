import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { RadioRow, Text } from '../../../ui'

export function PlanOption({ plan, description, isSelected, ...rowProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const content = (
    <>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{t(`premium.plans.${plan.id}.name`)}</Text>
        <Text variant="callsign">{plan.displayPrice}</Text>
      </View>
      <Text variant="secondary" color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
        {description}
      </Text>
    </>
  )
  return (
    <View style={[styles.option, isSelected && styles.selectedOption]}>
      <RadioRow title={content} isChecked={isSelected} {...rowProps} />
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  // Border and padding have the same sum in both states, so that selecting an option moves nothing.
  option: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: sizes.cardRadius,
    overflow: 'hidden'
  },
  selectedOption: { padding: 0, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space }
})

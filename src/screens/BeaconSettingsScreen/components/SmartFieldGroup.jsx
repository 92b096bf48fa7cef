import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { FormField } from '../../../ui/forms'
import { RANGE_BY_FIELD } from '../beaconSettingsForm'

const MIN_FIELD_WIDTH_PT = 136

/** The number fields named by the keys of `unitByField`, side by side where they fit. */
export function SmartFieldGroup({ unitByField, description }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { trigger } = useFormContext()
  const flexBasis = MIN_FIELD_WIDTH_PT * useWindowDimensions().fontScale
  // The slow and fast values limit each other, so a change of one can cause or clear an error of the other.
  const validateAllFields = () => trigger()
  return (
    <View style={styles.group}>
      <View style={styles.fields}>
        {Object.entries(unitByField).map(([name, unit]) => (
          <FormField
            key={name}
            name={name}
            label={t(`beaconSettings.fields.${name}`)}
            suffix={unit}
            formatError={code => t(`beaconSettings.errors.${code}`, RANGE_BY_FIELD[name])}
            isMonospaced
            inputMode="decimal"
            style={[styles.field, { flexBasis }]}
            onBlur={validateAllFields}
          />
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {description}
      </Text>
    </View>
  )
}

const createStyles = ({ space }) => ({
  group: { gap: space * 0.75, paddingTop: space },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space },
  field: { flexGrow: 1, flexShrink: 1 }
})

import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, ButtonRow, SegmentedControl, Text, useFormatters } from '../../../ui'
import { RemoveButton } from '../../../ui/forms'

const RADII_M = [500, 1000, 2000, 5000]

export function ZonePanel({ radiusM, canSave, canRemove, onRadiusChange, onSave, onRemove }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatMeasurement } = useFormatters()
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="secondary" color="onSurfaceVariant">
        {t('privacyZone.description')}
      </Text>
      <Text role="heading" variant="section" color="primary">
        {t('privacyZone.radius')}
      </Text>
      <SegmentedControl
        label={t('privacyZone.radius')}
        options={RADII_M.map(value => ({ value, label: formatMeasurement('distanceM', value) }))}
        value={radiusM}
        onChange={onRadiusChange}
      />
      <ButtonRow style={styles.buttons}>
        {canRemove && (
          <RemoveButton
            label={t('privacyZone.remove')}
            title={t('privacyZone.removeTitle')}
            description={t('privacyZone.removeDescription')}
            onConfirm={onRemove}
          />
        )}
        <Button label={t('privacyZone.save')} isDisabled={!canSave} onPress={onSave} />
      </ButtonRow>
    </ScrollView>
  )
}

const createStyles = ({ space, sizes }) => ({
  content: { gap: space, padding: sizes.margin },
  buttons: { marginTop: space }
})

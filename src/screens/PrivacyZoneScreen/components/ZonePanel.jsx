import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, Section, SegmentedControl, Text, useFormatters } from '../../../ui'
import { ActionFooter, RemoveButton } from '../../../ui/forms'

const RADII_M = [500, 1000, 2000, 5000]

export function ZonePanel({ radiusM, canSave, canRemove, onRadiusChange, onSave, onRemove }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatMeasurement } = useFormatters()
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title={t('privacyZone.radius')} isPadded>
          <SegmentedControl
            label={t('privacyZone.radius')}
            options={RADII_M.map(value => ({ value, label: formatMeasurement('distanceM', value) }))}
            value={radiusM}
            onChange={onRadiusChange}
          />
          <Text variant="secondary" color="onSurfaceVariant">
            {t('privacyZone.description')}
          </Text>
        </Section>
        {canRemove && (
          <RemoveButton
            label={t('privacyZone.remove')}
            title={t('privacyZone.removeTitle')}
            description={t('privacyZone.removeDescription')}
            onConfirm={onRemove}
          />
        )}
      </ScrollView>
      <ActionFooter>
        <Button label={t('privacyZone.save')} isDisabled={!canSave} onPress={onSave} />
      </ActionFooter>
    </>
  )
}

const createStyles = ({ space }) => ({
  content: { paddingBottom: space * 1.5 }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FONT_FAMILIES, useStyles } from '../../../styles'
import { Icon, Text, useSizeClass } from '../../../ui'

/** A feature with its `free` and `premium` values. An icon replaces a value visually, but not for screen readers. */
export function ComparisonRow({ feature, free, premium, freeIcon, premiumIcon, ...viewProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { hasLargeText } = useSizeClass()
  const label = feature && t('premium.comparison.rowLabel', { feature, free, premium })
  return (
    <View accessible aria-label={label} style={styles.row} {...viewProps}>
      <Text variant="secondary" style={hasLargeText ? styles.fullWidthFeature : styles.feature}>
        {feature}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.freeValue}>
        {freeIcon ? <Icon name={freeIcon} size={16} /> : free}
      </Text>
      <Text variant="secondary" color="primary" style={styles.premiumValue}>
        {premiumIcon ? <Icon name={premiumIcon} size={18} color="primary" /> : premium}
      </Text>
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space / 2 },
  feature: { flex: 13 },
  fullWidthFeature: { width: '100%' },
  freeValue: { flex: 6.5, textAlign: 'center' },
  premiumValue: { flex: 7.5, textAlign: 'center', fontFamily: FONT_FAMILIES.bold }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'

export function PageIndicator({ pageIndex, pageCount }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: pageIndex + 1, total: pageCount })}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === pageIndex && styles.currentDot]} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: space, paddingVertical: space },
  dot: { width: space, height: space, borderRadius: space / 2, backgroundColor: colors.outlineVariant },
  currentDot: { width: space * 2.5, backgroundColor: colors.primary }
})

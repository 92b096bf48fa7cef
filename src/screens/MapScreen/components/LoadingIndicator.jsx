import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'

// Most pans load faster than this, and the indicator would only flicker.
const APPEARANCE_DELAY_MS = 600

export function LoadingIndicator() {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS)
    return () => clearTimeout(timerId)
  }, [])

  if (!isVisible) return null
  return (
    <View aria-live="polite" style={styles.indicator}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label" style={styles.label}>
        {t('map.status.loading')}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, space, floatingShadow }) => ({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space,
    maxWidth: '100%',
    paddingHorizontal: space * 1.5,
    paddingVertical: space,
    borderRadius: space * 3,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'none'
  },
  label: { flexShrink: 1 }
})

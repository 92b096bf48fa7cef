import { useTranslation } from 'react-i18next'

import { Text } from '../../../ui'

export function TabLabel({ title, isFocused }) {
  const { i18n } = useTranslation()
  // The textTransform style ignores the app's language, and would misspell a Turkish i.
  const label = title.toLocaleUpperCase(i18n.language)
  return (
    <Text
      variant="button"
      color={isFocused ? 'onHeader' : 'onHeaderVariant'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {label}
    </Text>
  )
}

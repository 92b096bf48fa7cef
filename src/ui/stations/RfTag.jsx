import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FONT_FAMILIES, useStyles } from '../../styles'
import { Text } from '../Text'

/** Marks what the user's own radio received. */
export function RfTag() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View accessible aria-label={t('station.heardByRadio')} style={styles.tag}>
      <Text variant="caption" color="tertiary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {t('station.sources.rf')}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  tag: { paddingHorizontal: space / 2, borderWidth: 1, borderRadius: space / 2, borderColor: colors.tertiary },
  text: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14 }
})

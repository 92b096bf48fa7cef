import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConnectionChip } from './ConnectionChip'
import { useStyles } from '../../../styles'
import { Icon, Text, Touchable, useSizeClass } from '../../../ui'

export function SearchBar() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isNarrow, hasLargeText } = useSizeClass()
  return (
    <View style={styles.bar}>
      <Touchable aria-label={t('map.search')} style={styles.field} onPress={() => navigation.navigate('Search')}>
        <Icon name="magnify" color="onSurface" />
        <Text
          variant={isNarrow || hasLargeText ? 'secondary' : 'body'}
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.placeholder}
        >
          {t('map.search')}
        </Text>
      </Touchable>
      <View style={styles.chip}>
        <ConnectionChip />
      </View>
    </View>
  )
}

const createStyles = ({ colors, space, floatingShadow }) => ({
  bar: {
    flexDirection: 'row',
    paddingRight: space * 1.25,
    borderRadius: space * 3.25,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.25,
    minHeight: space * 6.5,
    paddingLeft: space * 2,
    paddingRight: space / 2,
    borderRadius: space * 3.25
  },
  placeholder: { flex: 1 },
  chip: { justifyContent: 'center', maxWidth: '60%' }
})

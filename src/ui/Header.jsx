import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { Callsign } from './Callsign'
import { FocusedStatusBar } from './FocusedStatusBar'
import { useSizeClass } from './hooks/useSizeClass'
import { IconButton } from './IconButton'
import { Text } from './Text'

const TITLE_PROPS = { role: 'heading', color: 'onHeader', maxFontSizeMultiplier: 1.3 }

/** The app bar. Pass `title`, or `stationId` for a callsign. Each of `actions` is `{ icon, label, onPress }`. */
export function Header({ title, stationId, subtitle, actions = [], hasBackButton }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { top, left, right } = useSafeAreaInsets()
  const { isNarrow, isShort, hasLargeText } = useSizeClass()
  // Without a back button, a title has room at any width.
  const isCompact = (isNarrow || hasLargeText) && hasBackButton
  const titleStyle = isCompact && styles.compactTitle
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <FocusedStatusBar hasDarkBackground />
      <View style={[styles.bar, isShort && styles.shortBar]}>
        {hasBackButton && (
          <IconButton icon="arrow-left" color="onHeader" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <View style={[styles.titles, isCompact && styles.compactTitles]}>
          {stationId ? (
            <Callsign stationId={stationId} variant="callsignLarge" style={titleStyle} {...TITLE_PROPS} />
          ) : (
            <Text variant="title" numberOfLines={2} style={titleStyle} {...TITLE_PROPS}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="onHeaderVariant" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.map(action => (
          <IconButton key={action.label} color="onHeader" {...action} />
        ))}
      </View>
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  header: { backgroundColor: colors.header },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: space * 7.5, padding: space / 2 },
  shortBar: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  titles: { flex: 1, paddingLeft: space * 1.5 },
  compactTitles: { paddingLeft: 0 },
  compactTitle: { fontSize: 17, lineHeight: 22 }
})

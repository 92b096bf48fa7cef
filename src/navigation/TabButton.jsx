import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { CountBadge, Icon, Text, Touchable, useSizeClass } from '../ui'

function getAccessibilityLabel({ title, unreadCount, isRecording }, t) {
  if (unreadCount > 0) return t('tabs.withUnread', { title, count: unreadCount })
  return isRecording ? t('tabs.withRecording', { title }) : title
}

/** `options` are the screen's `{ title, icon, unreadCount, isRecording }`. */
export function TabButton({ options, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { isNarrow, isShort } = useSizeClass()
  const color = isSelected ? 'onSurface' : 'onSurfaceVariant'
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={getAccessibilityLabel(options, t)}
      style={[styles.tab, isShort && styles.horizontalTab]}
      onPress={onPress}
    >
      <View style={[styles.indicator, isShort && styles.narrowIndicator, isSelected && styles.selectedIndicator]}>
        <Icon name={options.icon} color={color} />
        {options.unreadCount > 0 && <CountBadge count={options.unreadCount} style={styles.badge} />}
        {options.isRecording && <View style={styles.recordingDot} />}
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {options.title}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ colors, space }) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space / 4,
    maxWidth: space * 19,
    paddingVertical: space,
    borderRadius: space * 2
  },
  horizontalTab: { flexDirection: 'row', gap: space / 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space * 7,
    height: space * 4,
    borderRadius: space * 2,
    backgroundColor: colors.surfaceVariant
  },
  narrowIndicator: { width: space * 5.5 },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -2, left: '57%' },
  recordingDot: {
    position: 'absolute',
    top: 0,
    left: '70%',
    width: space * 1.25,
    height: space * 1.25,
    borderRadius: space,
    backgroundColor: colors.tertiary
  },
  label: { flexShrink: 1 },
  narrowLabel: { fontSize: 11 }
})

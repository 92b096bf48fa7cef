import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../store/beacon'
import { selectTransmitAvailability } from '../../store/outbox'
import { useStyles, useTheme } from '../../styles'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { useActivityText } from './useActivityText'

const MAX_FONT_SIZE_MULTIPLIER = 1.4

function selectHasWarning(state) {
  const { blockReason, failureReason, backgroundIssue, lastSentBeacon } = selectBeaconStatus(state)
  const { onlyPath } = selectTransmitAvailability(state)
  return Boolean(blockReason || failureReason || backgroundIssue || onlyPath || lastSentBeacon?.isApproximate)
}

export function BeaconSplitButton({ isBusy, onSend, onOpenStatus }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { t } = useTranslation()
  const { caption } = useActivityText()
  const isBlocked = useSelector(selectBeaconStatus).activity === 'blocked'
  const hasWarning = useSelector(selectHasWarning)
  // The caption of a blocked button gives the reason, so it needs more contrast than disabled text has.
  const color = isBlocked ? 'onSurfaceVariant' : 'onTertiary'
  return (
    <View style={[styles.container, isBlocked && styles.blockedContainer]}>
      <Touchable
        aria-label={t('beacon.sendNow')}
        aria-busy={isBusy}
        accessibilityHint={caption}
        disabled={isBlocked || isBusy}
        style={styles.sendSegment}
        onPress={onSend}
      >
        {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon name="access-point" color={color} />}
        <View style={styles.texts}>
          <Text variant="button" color={color} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
            {t('beacon.title')}
          </Text>
          <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
            {caption}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.divider, { backgroundColor: colors[color] }]} />
      <Touchable aria-label={t('beacon.status')} style={styles.statusSegment} onPress={onOpenStatus}>
        <Icon name={hasWarning ? 'alert-circle' : 'chevron-up'} color={isBlocked ? 'error' : color} />
      </Touchable>
    </View>
  )
}

const createStyles = ({ colors, space, sizes, floatingShadow }) => ({
  container: {
    flexDirection: 'row',
    maxWidth: space * 32,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.tertiary,
    boxShadow: floatingShadow
  },
  blockedContainer: { backgroundColor: colors.surfaceDisabled },
  sendSegment: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space,
    minHeight: space * 7,
    paddingHorizontal: space * 1.5,
    paddingVertical: space / 2,
    borderRadius: sizes.cardRadius
  },
  texts: { flexShrink: 1 },
  divider: { width: 1, marginVertical: space * 1.5, opacity: 0.35 },
  statusSegment: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    borderRadius: sizes.cardRadius
  }
})

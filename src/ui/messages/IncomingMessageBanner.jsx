import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { dismissBanner, selectMessageBanner } from '../../store/messages'
import { requestRoute } from '../../store/runtime'
import { useStyles } from '../../styles'
import { spellCallsign } from '../../tools/spellCallsign'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

const DISPLAY_DURATION_MS = 7000

function getSpokenText({ title, body, route }) {
  const { peer } = route.params
  const spokenTitle = peer ? title.split(peer).join(spellCallsign(peer)) : title
  return `${spokenTitle}: ${body}`
}

/** Announces new messages above whichever screen is open. */
export function IncomingMessageBanner() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { top, left, right } = useSafeAreaInsets()
  const banner = useSelector(selectMessageBanner)

  useEffect(() => {
    if (!banner) return undefined
    AccessibilityInfo.announceForAccessibility(getSpokenText(banner))
    const timerId = setTimeout(() => dispatch(dismissBanner()), DISPLAY_DURATION_MS)
    return () => clearTimeout(timerId)
  }, [banner, dispatch])

  if (!banner) return null

  function handlePress() {
    dispatch(dismissBanner())
    dispatch(requestRoute(banner.route))
  }

  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.container, { top, left, right }]}>
      <View style={styles.card}>
        <Touchable aria-label={getSpokenText(banner)} style={styles.content} onPress={handlePress}>
          <Icon name="message-text" color="primary" />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {banner.title}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
              {banner.body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="close" label={t('common.close')} onPress={() => dispatch(dismissBanner())} />
      </View>
    </Animated.View>
  )
}

const createStyles = ({ colors, space, sizes, floatingShadow }) => ({
  container: { position: 'absolute', alignItems: 'center', padding: space, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: space * 60,
    paddingRight: space / 2,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    paddingLeft: sizes.margin,
    paddingVertical: space * 1.5,
    borderRadius: sizes.cardRadius
  },
  texts: { flex: 1 }
})

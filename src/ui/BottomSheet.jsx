import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import Modal from 'react-native-modal'
import { Portal } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { useIsMotionReduced } from './hooks/useIsMotionReduced'

const ANIMATION_DURATION_MS = 220
const HANDLE_HIT_SLOP_PT = 22

/**
 * A sheet that a downward swipe, Android's back button or a tap on its handle or backdrop dismisses.
 * Without `hasBackdrop`, the screen above the sheet stays interactive. With a `panelFrame`,
 * `{ top, left, width, maxHeight }`, it floats there instead of being attached to the bottom edge.
 */
export function BottomSheet({ isVisible, hasBackdrop = true, panelFrame, onDismiss, onLayout, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const { width, height } = useSafeAreaFrame()
  // react-native-modal treats a duration of 0 as unset.
  const durationMs = useIsMotionReduced() ? 1 : ANIMATION_DURATION_MS
  const positionStyle = panelFrame ? [styles.panel, panelFrame] : { paddingBottom: bottom }
  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        hasBackdrop={hasBackdrop}
        customBackdrop={<Pressable aria-hidden style={styles.backdrop} onPress={onDismiss} />}
        backdropOpacity={1}
        deviceWidth={width}
        deviceHeight={height}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        swipeDirection="down"
        propagateSwipe
        onModalWillShow={() => Keyboard.dismiss()}
        onSwipeComplete={onDismiss}
        onBackButtonPress={onDismiss}
        style={styles.container}
      >
        <View
          accessibilityViewIsModal={hasBackdrop}
          onAccessibilityEscape={onDismiss}
          onLayout={onLayout}
          style={[styles.sheet, positionStyle]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            hitSlop={HANDLE_HIT_SLOP_PT}
            style={styles.handle}
            onPress={onDismiss}
          />
          {children}
        </View>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, space, sizes, floatingShadow }) => ({
  container: { alignItems: 'center', justifyContent: 'flex-end', margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: space * 65,
    maxHeight: '85%',
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  },
  panel: { position: 'absolute', borderRadius: sizes.sheetRadius },
  handle: {
    alignSelf: 'center',
    width: space * 4.5,
    height: 4,
    marginVertical: space * 1.25,
    borderRadius: 2,
    backgroundColor: colors.outline
  }
})

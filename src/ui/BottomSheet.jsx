import { Keyboard, View } from 'react-native'
import Modal from 'react-native-modal'
import { Portal } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../styles'
import { useIsMotionReduced } from './hooks/useIsMotionReduced'

const ANIMATION_DURATION_MS = 220

/**
 * A sheet that a downward swipe, Android's back button or a tap on the backdrop dismisses.
 * Without `hasBackdrop`, the screen above the sheet stays interactive.
 */
export function BottomSheet({ isVisible, hasBackdrop = true, onDismiss, onLayout, children }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { width, height } = useSafeAreaFrame()
  // react-native-modal treats a duration of 0 as unset.
  const durationMs = useIsMotionReduced() ? 1 : ANIMATION_DURATION_MS
  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        hasBackdrop={hasBackdrop}
        backdropColor={colors.backdrop}
        backdropOpacity={1}
        deviceWidth={width}
        deviceHeight={height}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        swipeDirection="down"
        propagateSwipe
        onModalWillShow={() => Keyboard.dismiss()}
        onSwipeComplete={onDismiss}
        onBackdropPress={onDismiss}
        onBackButtonPress={onDismiss}
        style={styles.container}
      >
        <View
          aria-modal
          onAccessibilityEscape={onDismiss}
          onLayout={onLayout}
          style={[styles.sheet, { paddingBottom: bottom }]}
        >
          <View style={styles.handle} />
          {children}
        </View>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, space, sizes, floatingShadow }) => ({
  container: { alignItems: 'center', justifyContent: 'flex-end', margin: 0 },
  sheet: {
    width: '100%',
    maxWidth: space * 65,
    maxHeight: '85%',
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  },
  handle: {
    alignSelf: 'center',
    width: space * 4.5,
    height: 4,
    marginVertical: space * 1.25,
    borderRadius: 2,
    backgroundColor: colors.outline
  }
})

import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { useStyles } from '../styles'

// Reserves space for the error text under the focused field.
const KEYBOARD_CLEARANCE = 72

/** Scrolling screen content that keeps the focused field above the keyboard. */
export function ScrollContent({ isPadded = false, children }) {
  const styles = useStyles(createStyles)
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isPadded && styles.padded]}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const createStyles = ({ space, sizes }) => ({
  content: { flexGrow: 1, paddingBottom: space * 3 },
  padded: { paddingTop: sizes.margin, paddingHorizontal: sizes.margin, gap: space * 2 }
})

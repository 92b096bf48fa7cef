import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Sentence } from './Sentence'

const MAX_HEIGHT_FRACTION = 0.85
const MAX_WIDTH_FRACTION = 0.88
const MAX_WIDTH_PT = 440

/** A modal dialog that stays above the keyboard. Each of `actions` is the props of a text Button. */
export function Dialog({ isVisible, title, description, actions, onDismiss, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height)
  const windowSize = useWindowDimensions()
  const maxHeight = (windowSize.height - keyboardHeight) * MAX_HEIGHT_FRACTION
  // On iOS, Paper applies `width` and `maxWidth` to different views.
  const width = Math.min(windowSize.width * MAX_WIDTH_FRACTION, MAX_WIDTH_PT)
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.container, { paddingBottom: keyboardHeight }]}
        contentContainerStyle={[styles.dialog, { width }]}
      >
        <View style={{ maxHeight }}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Sentence role="heading" variant="title">
              {title}
            </Sentence>
            {Boolean(description) && <Sentence color="onSurfaceVariant">{description}</Sentence>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="text" style={styles.button} {...action} />
            ))}
          </View>
        </View>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  container: { alignItems: 'center' },
  dialog: { borderRadius: sizes.sheetRadius, backgroundColor: colors.surface },
  content: { gap: space * 2, padding: space * 3, paddingBottom: space },
  button: { maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: space * 1.5 }
})

import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { FONT_FAMILIES, useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

/** An input between its `label` and its `errorText` or `helperText`. Other props go to Paper's TextInput. */
export function TextField({ label, errorText, helperText, suffix, isMonospaced = false, style, ...inputProps }) {
  const styles = useStyles(createStyles)
  const { dark } = useTheme()
  const hasError = Boolean(errorText)
  const supportingText = errorText || helperText
  const textColor = hasError ? 'error' : 'onSurfaceVariant'
  return (
    <View style={style}>
      {/* Paper's floating label cannot wrap, and is clipped at large font scales. */}
      <Text aria-hidden variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={supportingText || undefined}
        error={hasError}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        contentStyle={isMonospaced && styles.monospaced}
        right={suffix && <TextInput.Affix text={suffix} />}
        {...inputProps}
      />
      <View aria-live="polite">
        {Boolean(supportingText) && (
          <View style={styles.supportingLine}>
            {hasError && <Icon name="alert-circle" size={16} color="error" />}
            <Text variant="caption" color={textColor} style={styles.supportingText}>
              {supportingText}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ space }) => ({
  label: { paddingBottom: space * 0.75 },
  outline: { borderRadius: space * 1.5 },
  monospaced: { fontFamily: FONT_FAMILIES.mono },
  supportingLine: { flexDirection: 'row', gap: space / 2, paddingTop: space * 0.75 },
  supportingText: { flex: 1 }
})

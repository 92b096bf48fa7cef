import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { FONT_FAMILIES, useStyles } from '../styles'
import { Text } from './Text'

/** A labelled input with its `errorText` or `helperText` underneath. Other props go to Paper's TextInput. */
export function TextField({ label, errorText, helperText, suffix, isMonospaced = false, style, ...inputProps }) {
  const styles = useStyles(createStyles)
  const supportingText = errorText || helperText
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(errorText)}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        contentStyle={isMonospaced && styles.monospaced}
        right={suffix && <TextInput.Affix text={suffix} />}
        {...inputProps}
      />
      {Boolean(supportingText) && (
        <Text
          aria-live="polite"
          variant="caption"
          color={errorText ? 'error' : 'onSurfaceVariant'}
          style={styles.supportingText}
        >
          {supportingText}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ space }) => ({
  outline: { borderRadius: space * 1.5 },
  monospaced: { fontFamily: FONT_FAMILIES.mono },
  supportingText: { paddingHorizontal: space * 2, paddingTop: space / 2 }
})

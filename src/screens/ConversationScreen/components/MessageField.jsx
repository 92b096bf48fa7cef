import { countCodePoints, MAX_MESSAGE_LENGTH } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { TEXT_VARIANTS, useStyles, useTheme } from '../../../styles'
import { Text } from '../../../ui'

// Far above MAX_MESSAGE_LENGTH, so that pasted text can be shortened by hand. It bounds the stored draft.
const MAX_DRAFT_LENGTH = 2000

/** A growing text field with a character counter. The return key submits, since a packet has no line breaks. */
export function MessageField({ text, hasError, ...inputProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const counts = { length: countCodePoints(text.trim()), maxLength: MAX_MESSAGE_LENGTH }
  const isTooLong = counts.length > MAX_MESSAGE_LENGTH

  return (
    <View style={[styles.field, hasError && styles.invalidField]}>
      <TextInput
        aria-label={t('messages.composer.label')}
        placeholder={t('messages.composer.label')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={text}
        maxLength={MAX_DRAFT_LENGTH}
        maxFontSizeMultiplier={2}
        multiline
        disableFullscreenUI
        returnKeyType="send"
        submitBehavior="submit"
        style={styles.input}
        {...inputProps}
      />
      <Text
        aria-label={t('messages.composer.counterLabel', counts)}
        variant={isTooLong ? 'label' : 'caption'}
        color={isTooLong ? 'error' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}
        style={styles.counter}
      >
        {t('messages.composer.counter', counts)}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceVariant
  },
  invalidField: { borderColor: colors.error },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    maxHeight: space * 15,
    paddingLeft: space * 2,
    paddingRight: space,
    paddingVertical: space * 1.5,
    color: colors.onSurface
  },
  counter: { paddingRight: space * 2, paddingBottom: space * 1.75, fontVariant: ['tabular-nums'] }
})

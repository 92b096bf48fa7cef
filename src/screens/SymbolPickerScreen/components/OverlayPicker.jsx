import { ALTERNATE_TABLE } from '@widepath/aprs'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'

// An overlay character takes the position of the alternate table's identifier.
const SYMBOL_TABLES = [ALTERNATE_TABLE, ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789']

export function OverlayPicker({ symbol, onPick }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()

  function renderOption(symbolTable) {
    const isChecked = symbolTable === symbol.symbolTable
    const hasOverlay = symbolTable !== ALTERNATE_TABLE
    const color = isChecked ? 'onPrimary' : 'onSurface'
    return (
      <Touchable
        key={symbolTable}
        role="radio"
        aria-checked={isChecked}
        aria-label={
          hasOverlay ? t('symbolPicker.overlayOption', { character: symbolTable }) : t('symbolPicker.noOverlay')
        }
        style={[styles.option, isChecked && styles.checkedOption]}
        onPress={() => onPick({ ...symbol, symbolTable })}
      >
        {hasOverlay ? (
          <Text variant="callsign" color={color}>
            {symbolTable}
          </Text>
        ) : (
          <Icon name="cancel" size={20} color={color} />
        )}
      </Touchable>
    )
  }

  return (
    <View role="radiogroup" aria-label={t('symbolPicker.overlay')} style={styles.picker}>
      <Text variant="label" color="onSurfaceVariant">
        {t('symbolPicker.overlay')}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.options}
      >
        {SYMBOL_TABLES.map(renderOption)}
      </ScrollView>
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  picker: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5, marginRight: -sizes.margin },
  scrollView: { flex: 1 },
  options: { gap: space / 2, paddingRight: sizes.margin },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceVariant
  },
  checkedOption: { backgroundColor: colors.primary }
})

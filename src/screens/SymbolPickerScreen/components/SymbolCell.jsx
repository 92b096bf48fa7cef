import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { useStyles } from '../../../styles'
import { Text, Touchable } from '../../../ui'
import { StationSymbol } from '../../../ui/symbols'

export const SymbolCell = memo(function SymbolCell({ symbol, isChecked, onPick }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { symbolTable, symbolCode, nameKey } = symbol

  function handlePress() {
    // The keyboard covers the overlay picker and the confirm button.
    Keyboard.dismiss()
    onPick({ symbolTable, symbolCode })
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.cell, isChecked && styles.checkedCell]}
      onPress={handlePress}
    >
      <StationSymbol symbolTable={symbolTable} symbolCode={symbolCode} size={40} />
      <Text variant="caption" numberOfLines={3} style={styles.name}>
        {t(nameKey)}
      </Text>
    </Touchable>
  )
})

const createStyles = ({ colors, space, sizes }) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space / 2,
    minHeight: space * 11,
    paddingHorizontal: space / 4,
    paddingVertical: space,
    borderRadius: sizes.cardRadius,
    borderWidth: 2,
    borderColor: colors.background
  },
  checkedCell: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  name: { alignSelf: 'stretch', textAlign: 'center' }
})

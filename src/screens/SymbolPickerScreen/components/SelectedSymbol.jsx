import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, Text } from '../../../ui'
import { getSymbol, StationSymbol } from '../../../ui/symbols'

export function SelectedSymbol({ symbol: { symbolTable, symbolCode }, onConfirm }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <StationSymbol symbolTable={symbolTable} symbolCode={symbolCode} size={48} />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {t(getSymbol(symbolTable, symbolCode).nameKey)}
        </Text>
        <Text variant="callsignSmall" color="onSurfaceVariant">
          {symbolTable + symbolCode}
        </Text>
      </View>
      <Button label={t('symbolPicker.confirm')} style={styles.button} onPress={onConfirm} />
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  texts: { flex: 1 },
  button: { maxWidth: '48%' }
})

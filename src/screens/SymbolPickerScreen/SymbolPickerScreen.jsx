import { PRIMARY_TABLE } from '@widepath/aprs'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { OverlayPicker } from './components/OverlayPicker'
import { SelectedSymbol } from './components/SelectedSymbol'
import { SymbolGrid } from './components/SymbolGrid'
import { searchSymbols } from './searchSymbols'
import { useStyles } from '../../styles'
import { EmptyState, Screen, TextField } from '../../ui'
import { ActionFooter } from '../../ui/forms'

export function SymbolPickerScreen({ navigation, route }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [pickedSymbol, setPickedSymbol] = useState(route.params)
  const symbols = useMemo(() => searchSymbols(query, t), [query, t])
  const searchField = (
    <TextField
      label={t('symbolPicker.search')}
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.search}
      onChangeText={setQuery}
    />
  )
  const emptyState = (
    <EmptyState
      isInline
      icon="magnify"
      title={t('symbolPicker.noResultsTitle')}
      description={t('symbolPicker.noResultsDescription')}
      action={{ variant: 'tonal', label: t('symbolPicker.clearSearch'), onPress: () => setQuery('') }}
    />
  )

  return (
    <Screen title={t('symbolPicker.title')}>
      <SymbolGrid
        symbols={symbols}
        pickedSymbol={pickedSymbol}
        ListHeaderComponent={searchField}
        ListEmptyComponent={emptyState}
        onPick={setPickedSymbol}
      />
      <ActionFooter>
        {pickedSymbol.symbolTable !== PRIMARY_TABLE && <OverlayPicker symbol={pickedSymbol} onPick={setPickedSymbol} />}
        <SelectedSymbol symbol={pickedSymbol} onConfirm={() => navigation.popTo('Identity', { pickedSymbol })} />
      </ActionFooter>
    </Screen>
  )
}

const createStyles = ({ space }) => ({
  search: { margin: space, marginBottom: space * 2 }
})

import { FlashList } from '@shopify/flash-list'
import { useWindowDimensions } from 'react-native'

import { SymbolCell } from './SymbolCell'
import { useStyles, useTheme } from '../../../styles'
import { FIXED_SCROLL_OFFSET } from '../../../ui'

const MIN_CELL_WIDTH_PT = 92
const MIN_COLUMN_COUNT = 2

const getSymbolId = ({ symbolTable, symbolCode }) => symbolTable + symbolCode

/** Other props go to the FlashList. */
export function SymbolGrid({ symbols, pickedSymbol, onPick, ...listProps }) {
  const styles = useStyles(createStyles)
  const { sizes } = useTheme()
  const { width, fontScale } = useWindowDimensions()
  const fittingColumnCount = Math.floor(Math.min(width, sizes.maxContentWidth) / (MIN_CELL_WIDTH_PT * fontScale))
  const pickedId = getSymbolId(pickedSymbol)
  return (
    <FlashList
      data={symbols}
      extraData={pickedId}
      keyExtractor={getSymbolId}
      numColumns={Math.max(fittingColumnCount, MIN_COLUMN_COUNT)}
      renderItem={({ item }) => <SymbolCell symbol={item} isChecked={getSymbolId(item) === pickedId} onPick={onPick} />}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  )
}

const createStyles = ({ space }) => ({
  content: { padding: space }
})

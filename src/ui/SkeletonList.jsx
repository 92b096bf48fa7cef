import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles'

/** Placeholder rows for a list that is loading. */
export function SkeletonList({ rowCount = 6 }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { opacity: 1 - rowIndex / (rowCount + 1) }]}>
          <View style={styles.symbol} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 2,
    height: sizes.rowHeight,
    paddingHorizontal: sizes.margin
  },
  symbol: { width: space * 4.5, aspectRatio: 1, borderRadius: space * 3, backgroundColor: colors.surfaceDisabled },
  lines: { flex: 1, gap: space },
  line: { width: '70%', height: space * 1.5, borderRadius: space, backgroundColor: colors.surfaceDisabled },
  titleLine: { width: '40%' }
})

import { View } from 'react-native'

import { useStyles } from '../styles'
import { ListRow } from './ListRow'

/**
 * A row of a long list. Its first line is the `title` element with `titleAccessory` at the far end, and its second
 * line is `children`. Other props go to the ListRow.
 */
export function SummaryRow({ title, titleAccessory, children, ...rowProps }) {
  const styles = useStyles(createStyles)
  const lines = (
    <View style={styles.lines}>
      <View style={[styles.line, styles.titleLine]}>
        <View style={styles.line}>{title}</View>
        {titleAccessory}
      </View>
      <View style={styles.line}>{children}</View>
    </View>
  )
  return <ListRow hasDivider title={lines} trailing={null} {...rowProps} />
}

const createStyles = ({ space }) => ({
  lines: { gap: space / 4, paddingVertical: space / 2 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space * 0.75 },
  titleLine: { flexWrap: 'wrap', justifyContent: 'space-between' }
})

import { Children } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles'

/** Stretches buttons across the width, and wraps them when their labels do not fit on one line. */
export function ButtonRow({ children, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space },
  cell: { flexGrow: 1, maxWidth: '100%' }
})

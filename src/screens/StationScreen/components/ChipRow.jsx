import { View } from 'react-native'

import { useStyles } from '../../../styles'

export function ChipRow(viewProps) {
  const styles = useStyles(createStyles)
  return <View style={styles.row} {...viewProps} />
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space * 0.75, rowGap: space }
})

import { View } from 'react-native'

import { useStyles } from '../styles'

export function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.card, style]} {...viewProps} />
}

const createStyles = ({ colors, space, sizes }) => ({
  card: { gap: space * 1.5, padding: space * 2, borderRadius: sizes.cardRadius, backgroundColor: colors.surfaceVariant }
})

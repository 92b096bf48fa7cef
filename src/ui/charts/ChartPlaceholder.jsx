import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'

// The height of a Chart's horizontal axis.
const AXIS_HEIGHT = 20

/** Reserves the space of a Chart with the same `plotHeight` while its data loads. */
export function ChartPlaceholder({ plotHeight }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const sizeStyle = { height: plotHeight + AXIS_HEIGHT }
  return <View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.placeholder, sizeStyle]} />
}

const createStyles = ({ colors, space }) => ({
  placeholder: { borderRadius: space, backgroundColor: colors.surfaceDisabled }
})

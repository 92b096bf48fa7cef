import { DAY_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AxisLabel } from './AxisLabel'
import { useStyles } from '../../styles'
import { useFormatters } from '../hooks/useFormatters'

const MIN_DURATION_WITH_DAY_LABELS_MS = 2 * DAY_MS

/** Labels the start, the middle and the end of a time range that ends now. */
export function TimeAxis({ startAt, endAt }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDay, formatTime } = useFormatters()
  const formatLabel = endAt - startAt >= MIN_DURATION_WITH_DAY_LABELS_MS ? formatDay : formatTime
  return (
    <View style={styles.axis}>
      <AxisLabel>{formatLabel(startAt, endAt)}</AxisLabel>
      <AxisLabel>{formatLabel((startAt + endAt) / 2, endAt)}</AxisLabel>
      <AxisLabel>{t('chart.now')}</AxisLabel>
    </View>
  )
}

const createStyles = ({ space }) => ({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space / 2 }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { describeRelativePosition, getRelativePosition } from './describeStation'
import { selectUserPosition } from '../../store/location'
import { useStyles } from '../../styles'
import { useFormatters } from '../hooks/useFormatters'
import { Icon } from '../Icon'
import { Text } from '../Text'

/** The distance from the user, after an arrow that shows the bearing with north at the top. */
export function StationDistance({ station, color }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const formatters = useFormatters()
  const relativePosition = getRelativePosition(useSelector(selectUserPosition), station)
  if (!relativePosition) return null

  const distance = formatters.formatMeasurement('distanceM', relativePosition.distanceM)
  return (
    <View aria-label={describeRelativePosition(relativePosition, { t, formatters })} style={styles.distance}>
      <Icon name="navigation" size={14} color="primary" rotationDeg={Math.round(relativePosition.bearingDeg)} />
      <Text variant="callsign" color={color} style={styles.text}>
        {distance}
      </Text>
    </View>
  )
}

const createStyles = ({ space }) => ({
  distance: { flexDirection: 'row', alignItems: 'center', gap: space / 2 },
  text: { fontSize: 14 }
})

import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { openStationSheet, selectCoveredStationIds } from '../../../store/map'
import { useStyles } from '../../../styles'
import { Chip, Divider, Text } from '../../../ui'

/** Lists the stations under the selected symbol. Those that share one position cannot be tapped at any zoom. */
export function CoveredStations({ stationId }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const coveredIds = useSelector(state => selectCoveredStationIds(state, stationId), shallowEqual)
  if (coveredIds.length === 0) return null

  return (
    <>
      <Divider />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        <Text variant="label" color="onSurfaceVariant">
          {t('map.alsoHere')}
        </Text>
        {coveredIds.map(id => (
          <Chip key={id} stationId={id} tone="info" onPress={() => dispatch(openStationSheet(id))} />
        ))}
      </ScrollView>
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  row: { alignItems: 'center', gap: space, paddingHorizontal: sizes.margin, paddingVertical: space }
})

import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { retryFeed } from '../../../store/stations'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { FeedBanner, StationList } from '../../../ui/stations'

/** A tab's stations under their count, which has the `accessory` element beside it. */
export function TabList({ stationIds, hasFailed, accessory, footer }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const openStation = useCallback(stationId => navigation.navigate('Station', { stationId }), [navigation])
  const header = (
    <>
      <FeedBanner
        hasFailed={hasFailed}
        offlineMessage={t('lists.offlineBanner')}
        failureMessage={t('station.failedBanner')}
        onRetry={() => dispatch(retryFeed())}
      />
      <View style={styles.summary}>
        <Text variant="secondary" color="onSurfaceVariant">
          {t('lists.stationCount', { count: stationIds.length })}
        </Text>
        {accessory}
      </View>
    </>
  )
  return (
    <StationList
      stationIds={stationIds}
      onStationPress={openStation}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  )
}

const createStyles = ({ space, sizes }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.margin,
    paddingVertical: space
  }
})

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { LoadingIndicator } from './LoadingIndicator'
import { selectMapFilter, selectMapStatus, setMapFilter, zoomMapOut } from '../../../store/map'
import { retryFeed } from '../../../store/stations'
import { useStyles } from '../../../styles'
import { Banner } from '../../../ui'

/** Explains why the map has no stations, or why they may be incomplete. */
export function MapStatus() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectMapStatus)
  const filter = useSelector(selectMapFilter)
  if (status === 'ready') return null
  if (status === 'loading') return <LoadingIndicator />

  const bannerPropsByStatus = {
    failed: {
      icon: 'alert-circle-outline',
      tone: 'error',
      message: t('map.status.failed'),
      action: { label: t('common.retry'), onPress: () => dispatch(retryFeed()) }
    },
    offlineEmpty: { icon: 'cloud-off-outline', message: t('map.status.offlineEmpty') },
    noFollows: {
      icon: 'star-outline',
      message: t('map.status.noFollows'),
      action: { label: t('map.filter.clear'), onPress: () => dispatch(setMapFilter('all')) }
    },
    empty: {
      icon: 'radar',
      message: t(`map.status.empty.${filter}`),
      action: { label: t('map.status.zoomOut'), onPress: () => dispatch(zoomMapOut()) }
    }
  }
  return <Banner style={styles.banner} {...bannerPropsByStatus[status]} />
}

const createStyles = ({ floatingShadow }) => ({
  banner: { boxShadow: floatingShadow }
})

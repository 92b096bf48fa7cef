import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { APPEARANCE_BY_CONNECTION } from './connectionAppearance'
import { selectConnectionStatus } from '../../../store/connection'
import {
  selectLockedStationId,
  selectMapFilter,
  selectSelectedStationId,
  setMapFilter,
  unlockCamera
} from '../../../store/map'
import { selectIsTncConnected } from '../../../store/tnc'
import { useStyles } from '../../../styles'
import { spellCallsign } from '../../../tools/spellCallsign'
import { FloatingChip } from '../../../ui/map'

// The search bar's chip shows a connected TNC, which would otherwise hide an internet failure.
function selectHiddenInternetFailure(state) {
  const status = selectConnectionStatus(state)
  return selectIsTncConnected(state) && (status === 'offline' || status === 'delayed') ? status : null
}

const selectLockedIdWithoutSheet = state => (selectSelectedStationId(state) ? null : selectLockedStationId(state))

/** Shows what currently restricts the map. A press ends the filter or the camera lock. */
export function ModeChips() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const filter = useSelector(selectMapFilter)
  const lockedId = useSelector(selectLockedIdWithoutSheet)
  const internetFailure = useSelector(selectHiddenInternetFailure)
  if (filter === 'all' && !lockedId && !internetFailure) return null

  return (
    <View style={styles.row}>
      {internetFailure && (
        <FloatingChip
          {...APPEARANCE_BY_CONNECTION[internetFailure]}
          label={t(`map.connection.chip.${internetFailure}`)}
        />
      )}
      {filter !== 'all' && (
        <FloatingChip
          icon="close"
          tone="info"
          label={t(`map.filter.${filter}`)}
          accessibilityHint={t('map.filter.clear')}
          onPress={() => dispatch(setMapFilter('all'))}
        />
      )}
      {lockedId && (
        <FloatingChip
          icon="close"
          tone="info"
          label={t('map.lock.active', { stationId: lockedId })}
          aria-label={t('map.lock.stop', { stationId: spellCallsign(lockedId) })}
          onPress={() => dispatch(unlockCamera())}
        />
      )}
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space, pointerEvents: 'box-none' }
})

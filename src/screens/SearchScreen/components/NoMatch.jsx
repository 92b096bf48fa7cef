import { normalizeStationId, parseStationId } from '@widepath/aprs'
import { CALLSIGN_SCHEMA, SSID_SCHEMA } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import * as v from 'valibot'

import { selectIsFollowed } from '../../../store/follows'
import { spellCallsign } from '../../../tools/spellCallsign'
import { EmptyState } from '../../../ui'
import { useFollowAction } from '../../../ui/stations'

function isCompleteStationId(stationId) {
  const { callsign, ssid } = parseStationId(stationId)
  return v.is(CALLSIGN_SCHEMA, callsign) && v.is(SSID_SCHEMA, ssid)
}

/** A callsign can be followed before its first packet, such as a balloon's before the launch. */
export function NoMatch({ query }) {
  const { t } = useTranslation()
  const stationId = normalizeStationId(query)
  const isFollowed = useSelector(state => selectIsFollowed(state, stationId))
  const toggleAction = useFollowAction(stationId)
  const followLabels = {
    label: t('search.follow', { stationId }),
    'aria-label': t('search.follow', { stationId: spellCallsign(stationId) })
  }
  const action = isFollowed ? { ...toggleAction, variant: 'tonal' } : { ...toggleAction, ...followLabels }
  return (
    <EmptyState
      icon="magnify-close"
      title={t('search.emptyTitle')}
      description={t('search.emptyDescription', { query })}
      action={isCompleteStationId(stationId) && action}
    />
  )
}

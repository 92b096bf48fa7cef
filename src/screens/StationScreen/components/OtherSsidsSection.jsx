import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { StationChipsSection } from './StationChipsSection'
import { selectIsOffline } from '../../../store/connection'
import { loadOtherSsids, selectOtherSsids } from '../../../store/search'

export function OtherSsidsSection({ stationId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOffline = useSelector(selectIsOffline)
  const stationIds = useSelector(state => selectOtherSsids(state, stationId), shallowEqual)

  useEffect(() => {
    if (!isOffline) dispatch(loadOtherSsids(stationId))
  }, [dispatch, stationId, isOffline])

  return <StationChipsSection title={t('station.otherSsids')} stationIds={stationIds} />
}

import { isPlottable } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTargetId, startGuidance, stopGuidance } from '../../store/car'
import { showNotice } from '../../store/notices'
import { selectIsCarConnected } from '../../store/runtime'
import { selectStationById } from '../../store/stations'
import { Button } from '../Button'

function selectCanSendToCar(state, stationId) {
  const station = selectStationById(state, stationId)
  return selectIsCarConnected(state) && station !== null && isPlottable(station)
}

/** Starts or stops guidance to a station. Renders nothing without a connected car or a position to go to. */
export function SendToCarButton({ stationId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const canSendToCar = useSelector(state => selectCanSendToCar(state, stationId))
  const isTarget = useSelector(selectTargetId) === stationId

  function handleSend() {
    dispatch(startGuidance(stationId))
    dispatch(showNotice({ messageKey: 'car.sentToCar', values: { stationId } }))
  }

  if (!canSendToCar) return null
  if (isTarget) {
    return <Button variant="tonal" icon="car-off" label={t('car.stopInCar')} onPress={() => dispatch(stopGuidance())} />
  }
  return <Button variant="tonal" icon="car-arrow-right" label={t('car.sendToCar')} onPress={handleSend} />
}

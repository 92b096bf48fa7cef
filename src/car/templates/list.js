import { lruMemoize } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { ICON_IMAGES } from './images'
import { buildStationRow } from './stationRow'
import { selectTextContext } from './textContext'
import { closeCarList, selectCarList, selectCarStatus } from '../../store/car'
import { selectUserPosition } from '../../store/location'
import { selectAgeReferenceAt, selectNearbyLoadStatus, selectStationById } from '../../store/stations'

const NO_IDS = []
const EMPTY_TEXT_KEY_BY_LOAD_STATUS = {
  loading: 'car.list.loading',
  failed: 'car.list.failed',
  loaded: 'car.list.noNearby'
}

const selectRowIds = state => selectCarList(state).stationIds ?? NO_IDS

const selectRowStations = lruMemoize(state => selectRowIds(state).map(id => selectStationById(state, id)), {
  resultEqualityCheck: shallowEqual
})

function selectEmptyTextKey(state) {
  if (selectCarList(state).kind === 'followed') return 'car.list.noFollowed'
  const status = selectCarStatus(state)
  return status ? `car.status.${status}` : EMPTY_TEXT_KEY_BY_LOAD_STATUS[selectNearbyLoadStatus(state)]
}

/** Null while no list is open. */
export function selectListInputs(state) {
  if (!selectCarList(state)) return null
  return {
    kind: selectCarList(state).kind,
    stationIds: selectRowIds(state),
    stations: selectRowStations(state),
    emptyTextKey: selectEmptyTextKey(state),
    userPosition: selectUserPosition(state),
    now: selectAgeReferenceAt(state),
    context: selectTextContext(state)
  }
}

function buildRows(inputs, dispatch) {
  const { stationIds, stations, emptyTextKey } = inputs
  const { t } = inputs.context
  if (stationIds.length > 0) {
    return stationIds.map((stationId, index) => buildStationRow(stationId, stations[index], inputs, dispatch))
  }
  // The library gives a list no empty view.
  const title = { text: t(`${emptyTextKey}.title`) }
  return [
    { type: 'text', title, detailedText: { text: t(`${emptyTextKey}.description`) }, image: ICON_IMAGES.information }
  ]
}

export function buildList(inputs, dispatch) {
  const closeList = () => dispatch(closeCarList())
  const backButton = { type: 'back', onPress: closeList }
  return {
    title: { text: inputs.context.t(`car.actions.${inputs.kind}`) },
    headerActions: { android: { startHeaderAction: backButton }, ios: { backButton } },
    sections: { type: 'default', items: buildRows(inputs, dispatch) },
    onPopped: closeList
  }
}

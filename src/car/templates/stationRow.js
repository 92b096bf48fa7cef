import { isPlottable } from '@widepath/domain'

import { buildHostDistance, getHostDurationSec } from './hostMeasurements'
import { startGuidance } from '../../store/car'
import { getDistanceM } from '../../tools/geodesy'
import { getStationKindName, joinDetails } from '../../ui/stations'
import { getSymbol, SYMBOL_IMAGES } from '../../ui/symbols'

// The car fills these in. They are the only parts of a row that Android Auto lets an app refresh without limit.
const HOST_PLACEHOLDERS = { distance: '{distance}', duration: '{duration}' }

function buildDetailedText(station, { userPosition, now, context: { t, units } }) {
  const buildText = key => joinDetails([t(key, HOST_PLACEHOLDERS), getStationKindName(station, t)])
  const duration = getHostDurationSec(now - station.positionAt)
  if (!userPosition) return { text: buildText('car.list.heard'), duration }

  const distance = buildHostDistance(getDistanceM(userPosition, station), units)
  return { text: buildText('car.list.heardAtDistance'), distance, duration }
}

function describeMissingPosition(station, t) {
  if (!station) return t('station.notHeard')
  return station.isKilled ? t('station.killed') : t('station.withoutPosition')
}

/** `station` is null for a followed station that has not been heard. A row without a position cannot be pressed. */
export function buildStationRow(stationId, station, inputs, dispatch) {
  const { imageKey } = getSymbol(station?.symbolTable, station?.symbolCode)
  const row = { title: { text: stationId }, image: { type: 'asset', image: SYMBOL_IMAGES[imageKey] } }
  if (!station || !isPlottable(station)) {
    return { ...row, type: 'text', detailedText: { text: describeMissingPosition(station, inputs.context.t) } }
  }
  return {
    ...row,
    type: 'default',
    detailedText: buildDetailedText(station, inputs),
    onPress: () => dispatch(startGuidance(stationId))
  }
}

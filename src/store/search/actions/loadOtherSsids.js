import { parseStationId } from '@widepath/aprs'

import { receiveStations } from '../../stations'

/** Loads the stations with the callsign of `stationId`. On failure, only those already known are listed. */
export const loadOtherSsids =
  stationId =>
  async (dispatch, _getState, { stationFeed }) => {
    const stations = await stationFeed.fetchStationsByCallsign(parseStationId(stationId).callsign).catch(() => [])
    dispatch(receiveStations(stations))
  }

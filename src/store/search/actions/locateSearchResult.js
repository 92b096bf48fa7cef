import { getServerNow } from '../../connection'
import { showStationOnMap } from '../../map'
import { requestRoute } from '../../runtime'
import { isStationOnMap, selectStationById } from '../../stations'

/** Shows the station on the map, or opens its page if it has no marker. */
export const locateSearchResult = stationId => (dispatch, getState) => {
  const station = selectStationById(getState(), stationId)
  const hasMarker = station !== null && isStationOnMap(station, getServerNow(getState()))
  dispatch(hasMarker ? showStationOnMap(stationId) : requestRoute({ name: 'Station', params: { stationId } }))
}

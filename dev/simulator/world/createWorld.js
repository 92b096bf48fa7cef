import { BALLOON_BEACONS } from './bayArea/balloon.js'
import { FIXED_STATION_BEACONS } from './bayArea/fixedStations.js'
import { INFRASTRUCTURE_BEACONS } from './bayArea/infrastructure.js'
import { MOBILE_STATION_BEACONS } from './bayArea/mobileStations.js'
import { generateCityBeacons } from './cityStations.js'
import { PEERS } from './peers.js'
import { getBeaconHistory, getBeaconPackets } from './schedule.js'

const BAY_AREA_BEACONS = [
  ...INFRASTRUCTURE_BEACONS,
  ...FIXED_STATION_BEACONS,
  ...MOBILE_STATION_BEACONS,
  ...BALLOON_BEACONS
]

/**
 * Creates the simulated stations. Their packets depend only on `startedAt`, and are listed oldest first as
 * `{ line, rfLine, receivedAt }`. `rfLine` is the copy that the simulated TNC receives, or null.
 */
export function createWorld({ startedAt }) {
  const beacons = [...BAY_AREA_BEACONS, ...generateCityBeacons()]

  function collectPackets(getPackets) {
    return beacons.flatMap(getPackets).sort((first, second) => first.receivedAt - second.receivedAt)
  }

  return {
    peers: PEERS,
    getHistory: () => collectPackets(beacon => getBeaconHistory(beacon, startedAt)),
    getPacketsBetween: (afterAt, untilAt) =>
      collectPackets(beacon => getBeaconPackets(beacon, startedAt, { afterAt, untilAt }))
  }
}

import { parsePacket } from '@widepath/aprs'

import { getDistanceM } from '../../src/tools/geodesy'
import { runRandomSession } from '../support/beacon/runRandomSession'

const SEEDS = [1, 2, 3]
const STEP_COUNT = 1000

function getIntervalsMs(transmissions) {
  return transmissions.slice(1).map(({ sentAt }, index) => sentAt - transmissions[index].sentAt)
}

function isInsideZone({ line, profile: { privacyZone } }) {
  return privacyZone !== null && getDistanceM(parsePacket(line).position, privacyZone) <= privacyZone.radiusM
}

describe.each(SEEDS)('random changes and restarts with seed %i', seed => {
  let transmissions
  let beacons

  beforeAll(async () => {
    transmissions = await runRandomSession({ seed, stepCount: STEP_COUNT })
    beacons = transmissions.filter(({ line }) => parsePacket(line).type === 'position')
  })

  it.each(['internet', 'rf'])('produce beacons on the path %s', path => {
    expect(beacons.filter(beacon => beacon.path === path).length).toBeGreaterThan(10)
  })

  it('transmit only under the current callsign', () => {
    expect(
      transmissions.filter(({ line, profile }) => !line.startsWith(`${profile.callsign}-${profile.ssid}>`))
    ).toEqual([])
  })

  it('transmit nothing without the license confirmation', () => {
    expect(transmissions.filter(({ profile }) => !profile.licenseConfirmed)).toEqual([])
  })

  it('transmit only on a selected path', () => {
    expect(transmissions.filter(({ path, profile }) => ![path, 'both'].includes(profile.transmitVia))).toEqual([])
  })

  it('send no beacon while the mode is off', () => {
    expect(beacons.filter(({ profile }) => profile.beaconMode === 'off')).toEqual([])
  })

  it('send no unconfirmed beacon in the privacy zone', () => {
    expect(beacons.filter(isInsideZone)).toEqual([])
  })

  it.each(['internet', 'rf'])('keep the beacons on the path %s 15 s apart', path => {
    const intervalsMs = getIntervalsMs(beacons.filter(beacon => beacon.path === path))

    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(15_000)
  })
})

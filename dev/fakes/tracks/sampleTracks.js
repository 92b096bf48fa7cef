import { DAY_MS, HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { getDistanceM } from '../../../src/tools/geodesy'

const STEP_COUNT = 900

const getWave = (progress, cycleCount) => Math.sin(2 * Math.PI * cycleCount * progress)

// Each route maps a progress from 0 to 1 to a position and an altitude.
const getLoopPosition = progress => ({
  lat: 37.905 + 0.024 * getWave(progress, 0.5) ** 2 + 0.0022 * getWave(progress, 5) + 0.0004 * getWave(progress, 23),
  lon: -122.59 + 0.02 * getWave(progress, 0.98) + 0.003 * getWave(progress, 4) + 0.0006 * getWave(progress, 17),
  altitudeM: 290 + 470 * getWave(progress, 0.5) ** 3 + 30 * getWave(progress, 4) + 7 * getWave(progress, 15)
})

const getDrivePosition = progress => ({
  lat: 37.7 - 0.66 * progress + 0.012 * getWave(progress, 9),
  lon: -122.47 + 0.33 * progress ** 2 + 0.03 * getWave(progress, 2.5) ** 2,
  altitudeM: 90 + 55 * getWave(progress, 3) + 25 * getWave(progress, 11)
})

const getClimbPosition = progress => ({
  lat: 37.835 + 0.094 * progress + 0.004 * getWave(progress, 7),
  lon: -122.49 - 0.09 * progress + 0.012 * getWave(progress, 3) + 0.002 * getWave(progress, 16),
  altitudeM: 60 + 690 * progress + 40 * getWave(progress, 3)
})

function buildFixes(getPosition, { durationMs, endedAt }) {
  const stepMs = durationMs / STEP_COUNT
  return Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
    const position = getPosition(index / STEP_COUNT)
    const stepKm = getDistanceM(getPosition((index - 1) / STEP_COUNT), position) / 1000
    const fixedAt = Math.round(endedAt - durationMs + index * stepMs)
    return { ...position, speedKmh: stepKm / (stepMs / HOUR_MS), accuracyM: 4, fixedAt }
  })
}

/** The final fix of the unfinished sample track, without its time. */
export const SUMMIT_FIX = { ...getClimbPosition(1), speedKmh: 17, accuracyM: 4 }

/** Returns three finished tracks for storeTrack, newest first. */
export function buildSampleTracks() {
  const buildTrack = (id, name, getPosition, { durationMinutes, ageDays }) => {
    const times = { durationMs: durationMinutes * MINUTE_MS, endedAt: Date.now() - ageDays * DAY_MS }
    return { id, name, fixes: buildFixes(getPosition, times) }
  }
  return [
    buildTrack('loop', 'Ridge loop', getLoopPosition, { durationMinutes: 185.4, ageDays: 1 }),
    buildTrack('drive', 'Coast drive', getDrivePosition, { durationMinutes: 91.7, ageDays: 6 }),
    buildTrack('climb', 'Summit activation by bike, with the 20 m dipole and the long mast', getClimbPosition, {
      durationMinutes: 128.2,
      ageDays: 40
    })
  ]
}

/** Returns a track for storeTrack whose recording was killed at `endedAt`. */
export function buildUnfinishedTrack(endedAt = Date.now()) {
  const fixes = buildFixes(getClimbPosition, { durationMs: 102 * MINUTE_MS, endedAt })
  return { id: 'unfinished', name: 'Morning track', fixes, isFinished: false }
}
